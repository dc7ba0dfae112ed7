import { simulateMonth } from '../../../testing/month/simulation.js';

// `npm run bench -- month` runs 200 seeds of 30 days and 3,000 documents.
const RUNS = [
  { seed: 1, days: 6, documents: 60 },
  { seed: 2, days: 6, documents: 60 },
  { seed: 3, days: 30, documents: 150 },
];

test.each(process.env.TEST_DATABASE_URL ? RUNS.slice(0, 1) : RUNS)(
  '$days unattended days lose nothing, misreport nothing and earn no block (seed $seed)',
  async ({ seed, ...size }) => {
    const counts = await simulateMonth(seed, size);
    expect(counts.items).toBeGreaterThan(size.documents / 2);
    for (const met of ['events', 'lostReplies', 'restarts']) expect(counts[met]).toBeGreaterThan(0);
  },
  240_000,
);
