import fc from 'fast-check';
import {
  emptyTable,
  lookUp,
  recordsOf,
  withRecord,
  withoutRecord,
} from '../../src/utils/table';

/** Several share a bucket. */
const IDS = [0, 1, -1, 13, 4199, 4200, 2 ** 20, 2 ** 45, -2e12 + 5];

test('a table agrees with a Map, and no write changes an earlier table', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...IDS), fc.option(fc.nat()))),
      writes => {
        const versions = [[emptyTable, new Map()]];
        for (const [id, record] of writes) {
          const [table, earlier] = versions.at(-1);
          const map = new Map(earlier).set(id, record);
          if (record === null) map.delete(id);
          versions.push([
            record === null
              ? withoutRecord(table, id)
              : withRecord(table, id, record),
            map,
          ]);
        }
        for (const [table, map] of versions) {
          expect(IDS.map(id => lookUp(table, id))).toEqual(
            IDS.map(id => map.get(id)),
          );
          expect(recordsOf(table).sort()).toEqual([...map.values()].sort());
        }
      },
    ),
  );
});
