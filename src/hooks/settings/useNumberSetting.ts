import { useState } from 'react';
import * as v from 'valibot';

import { settingRules } from '@/models/settings';
import { typedNumber } from '@/models/typedNumber';
import { changeSettings, useSettings } from '@/stores/settingsStore';

export type NumberSettingName = 'recentDays' | 'highResMegapixels';

interface NumberField {
  text: string;
  isValid: boolean;
  type(text: string): void;
  /** When the field is left. */
  finish(): void;
}

/** Saves a number as it is typed. Text that breaks the rule puts back the value from before the edit. */
export function useNumberSetting(name: NumberSettingName): NumberField {
  const value = useSettings((settings) => settings[name]);
  const [edit, setEdit] = useState<{ text: string; before: number } | null>(null);
  const obeysRule = (text: string): boolean => v.is(settingRules[name], typedNumber(text));
  const isValid = !edit || obeysRule(edit.text);

  return {
    text: edit?.text ?? String(value),
    isValid,
    type(text) {
      const before = edit?.before ?? value;
      setEdit({ text, before });
      // Typing 100 passes through 10, which must not stay behind.
      changeSettings({ [name]: obeysRule(text) ? typedNumber(text) : before });
    },
    finish() {
      if (isValid) setEdit(null);
    },
  };
}
