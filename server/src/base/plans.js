/** From smallest to largest. Null means no limit. */
export const PLANS = {
  basic: { companies: 1, members: 3, documentsPerMonth: 200 },
  standard: { companies: 20, members: 25, documentsPerMonth: 5000 },
  unlimited: { companies: null, members: null, documentsPerMonth: null },
};
