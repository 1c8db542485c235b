/** How many leading items pass, by binary search: all that pass must come first. */
export function countWhile<T>(
  items: readonly T[],
  passes: (item: T) => boolean,
) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}
