// An immutable map from id to record. It is split into buckets so that a write
// copies one small bucket, not every record of a large account.

export type Table<T> = readonly Readonly<Partial<Record<number, T>>>[];

const BUCKET_COUNT = 509;
const bucketOf = (id: number) => Math.abs(id) % BUCKET_COUNT;

export const emptyTable: Table<never> = Array(BUCKET_COUNT).fill({});

export const lookUp = <T>(table: Table<T>, id: number) =>
  table[bucketOf(id)][id];

export function withRecord<T>(
  table: Table<T>,
  id: number,
  record: T,
): Table<T> {
  const next = table.slice();
  next[bucketOf(id)] = { ...table[bucketOf(id)], [id]: record };
  return next;
}

export const recordsOf = <T>(table: Table<T>) =>
  table.flatMap(bucket => Object.values(bucket) as T[]);
