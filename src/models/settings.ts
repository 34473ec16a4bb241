import * as v from 'valibot';

export const settingRanges = {
  columns: { min: 2, max: 5 },
  recentDays: { min: 1, max: 90 },
  highResMegapixels: { min: 1, max: 200 },
} as const;

const { columns, recentDays, highResMegapixels } = settingRanges;

/** Each setting's rule, for the form and for what is read from storage. */
export const settingRules = {
  grouping: v.picklist(['day', 'month']),
  layout: v.picklist(['grid', 'masonry']),
  columns: v.pipe(v.number(), v.integer(), v.minValue(columns.min), v.maxValue(columns.max)),
  recentDays: v.pipe(v.number(), v.integer(), v.minValue(recentDays.min), v.maxValue(recentDays.max)),
  highResMegapixels: v.pipe(v.number(), v.minValue(highResMegapixels.min), v.maxValue(highResMegapixels.max)),
};

export type Settings = { [Name in keyof typeof settingRules]: v.InferOutput<(typeof settingRules)[Name]> };
export type Grouping = Settings['grouping'];
export type TileLayout = Settings['layout'];

export const defaultSettings: Settings = {
  grouping: 'day',
  layout: 'grid',
  columns: 3,
  recentDays: 30,
  highResMegapixels: 12,
};

/** Takes each value of `changes` that obeys its rule, and keeps the one in `base` for the rest. */
export function withValidSettings(
  base: Settings,
  changes: Partial<Record<keyof Settings, unknown>>,
): Settings {
  const names = Object.keys(settingRules) as (keyof Settings)[];
  const valid = names.filter((name) => v.is(settingRules[name], changes[name]));
  return { ...base, ...Object.fromEntries(valid.map((name) => [name, changes[name]])) };
}
