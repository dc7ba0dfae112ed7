import * as fc from 'fast-check';
import { EMPTY_COLLECTION, mergeDocuments } from './collection';

const version = fc.record({
  accessKey: fc.constantFrom(...'abcdef'),
  createdAt: fc.constantFrom('2027-01-01', '2027-01-02', '2027-01-03'),
  deletedAt: fc.constantFrom(null, null, '2027-01-04'),
});

test('versions that arrive in any order, and any number of times, give the same list', () => {
  const arrivals = fc.array(version, { minLength: 1 }).chain(versions => {
    const history = versions.map((each, index) => ({ ...each, seq: index + 1 }));
    const twice = [...history, ...history];
    return fc.tuple(fc.constant(history), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });
  fc.assert(
    fc.property(arrivals, fc.nat(20), ([history, shuffled], together) => {
      const batches = [
        shuffled.slice(0, together),
        ...shuffled.slice(together).map(each => [each]),
      ];
      const { list } = batches.reduce(
        (held, batch) => mergeDocuments(held, batch).collection,
        EMPTY_COLLECTION,
      );
      const latest = [...new Map(history.map(each => [each.accessKey, each])).values()];
      expect(list).toEqual(
        latest
          .filter(each => !each.deletedAt)
          .sort((a, b) => b.createdAt.localeCompare(a.createdAt) || b.seq - a.seq),
      );
    }),
    { seed: 6 },
  );
});
