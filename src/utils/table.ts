// An immutable map from id to record. A write copies one short path through a tree
// of arrays, whatever the size of the account. Hermes copies objects far more slowly.

type Bucket<T> = readonly { id: number; record: T }[];
type Level<Child> = readonly Child[];
export type Table<T> = Level<Level<Level<Bucket<T>>>>;

// Coprime, so that every id spreads over all three levels.
const [TOP, MIDDLE, BOTTOM] = [13, 17, 19];

const keyOf = (id: number) => Math.abs(id) % (TOP * MIDDLE * BOTTOM);

export const emptyTable: Table<never> = Array(TOP).fill(
  Array(MIDDLE).fill(Array(BOTTOM).fill([])),
);

export function lookUp<T>(table: Table<T>, id: number | undefined) {
  if (id === undefined) return undefined;
  const key = keyOf(id);
  return table[key % TOP][key % MIDDLE][key % BOTTOM].find(
    entry => entry.id === id,
  )?.record;
}

function withChild<Child>(
  level: Level<Child>,
  key: number,
  change: (child: Child) => Child,
) {
  const index = key % level.length;
  const next = level.slice();
  next[index] = change(level[index]);
  return next;
}

function replaced<T>(
  table: Table<T>,
  id: number,
  entries: Bucket<T>,
): Table<T> {
  const key = keyOf(id);
  return withChild(table, key, middle =>
    withChild(middle, key, bottom =>
      withChild(bottom, key, bucket =>
        bucket.filter(entry => entry.id !== id).concat(entries),
      ),
    ),
  );
}

export const withRecord = <T>(table: Table<T>, id: number, record: T) =>
  replaced(table, id, [{ id, record }]);

export const withoutRecord = <T>(table: Table<T>, id: number) =>
  replaced(table, id, []);

export const recordsOf = <T>(table: Table<T>) =>
  table.flat(3).map(entry => entry.record);
