import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/components/Label/Label';
import { TextField } from '@/components/TextField/TextField';
import { space } from '@/constants/theme';
import { useNumberSetting, type NumberSettingName } from '@/hooks/settings/useNumberSetting';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { settingRanges } from '@/models/settings';

interface NumberSettingProps {
  name: NumberSettingName;
  label: string;
  unit: string;
  keypad: 'numeric' | 'decimal';
  complaint: (min: number, max: number) => string;
}

export function NumberSetting({ name, label, unit, keypad, complaint }: NumberSettingProps): ReactNode {
  const styles = useSheet();
  const { text, isValid, type, finish } = useNumberSetting(name);
  const { min, max } = settingRanges[name];
  return (
    <>
      <View style={styles.row}>
        <TextField
          label={label}
          value={text}
          inputMode={keypad}
          isWrong={!isValid}
          style={styles.field}
          onChangeText={type}
          onLeave={finish}
        />
        <Label variant="small" tone="quiet">
          {unit}
        </Label>
      </View>
      {!isValid && (
        <Label role="alert" aria-live="polite" variant="small" tone="danger">
          {complaint(min, max)}
        </Label>
      )}
    </>
  );
}

const useSheet = themedStyles(({ fontScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: space.xs,
  },
  field: { width: 28 + 52 * fontScale },
}));
