const SLICE_MS = 12;
const CLOCK_EVERY = 256;

/** Visits every value, and lets touches and frames through every few milliseconds. */
export async function forEachInSlices<Value>(
  values: readonly Value[],
  visit: (value: Value) => void,
): Promise<void> {
  const visitFrom = (start: number): number => {
    const stopAt = Date.now() + SLICE_MS;
    let index = start;
    do {
      for (const end = Math.min(index + CLOCK_EVERY, values.length); index < end; index++)
        visit(values[index]!);
    } while (index < values.length && Date.now() < stopAt);
    return index;
  };
  for (let next = visitFrom(0); next < values.length; next = visitFrom(next)) {
    await new Promise((resume) => setTimeout(resume));
  }
}
