/** A number as people type it, with a point or a comma for decimals. NaN for anything else. */
export const typedNumber = (text: string): number =>
  /^\s*\d*[.,]?\d*\s*$/.test(text) ? Number.parseFloat(text.replace(',', '.')) : Number.NaN;
