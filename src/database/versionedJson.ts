import * as v from 'valibot';

const versioned = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.number() }));

/** `later` was written by a newer release, and must be left as it is. `unusable` is missing or damaged. */
export type Reading<Value> = { state: 'valid'; value: Value } | { state: 'later' | 'unusable' };

export function readVersioned<Value>(
  text: string | null,
  version: number,
  schema: v.GenericSchema<unknown, Value>,
): Reading<Value> {
  const json = v.safeParse(versioned, text);
  if (!json.success) return { state: 'unusable' };
  if (json.output.version > version) return { state: 'later' };
  const parsed = v.safeParse(schema, json.output);
  return parsed.success ? { state: 'valid', value: parsed.output } : { state: 'unusable' };
}
