/** Binary search: the first index in [from, to) that passes, or `to`. Once one passes, all later ones must. */
export function firstIndexWhere(from: number, to: number, passes: (index: number) => boolean): number {
  'worklet';
  let low = from;
  let high = to;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
