import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip/Chip';

interface ChoicesProps<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value;
  nameOf: (value: Value) => string;
  onChoose?: (value: Value) => void;
}

export function Choices<Value>({ label, values, chosen, nameOf, onChoose }: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {values.map((value) => (
        <Chip
          key={nameOf(value)}
          role="radio"
          label={nameOf(value)}
          on={value === chosen}
          onPress={() => onChoose?.(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
