import type { ReactNode } from 'react';

import { Label, type Tone } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';
import { corner, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';

const tones = { filled: 'onAccent', plain: 'accent', danger: 'danger' } satisfies Record<string, Tone>;

interface TextButtonProps {
  label: string;
  look?: keyof typeof tones;
  disabled?: boolean;
  onPress: () => void;
}

export function TextButton({ look = 'plain', ...button }: TextButtonProps): ReactNode {
  const styles = useSheet();
  return (
    <Tappable style={[styles.button, look === 'filled' && styles.filled]} {...button}>
      <Label variant={look === 'filled' ? 'bodyStrong' : 'label'} tone={tones[look]} style={styles.text}>
        {button.label}
      </Label>
    </Tappable>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  button: { paddingHorizontal: space.md, borderRadius: corner.md },
  filled: { backgroundColor: colors.accent, paddingHorizontal: space.lg, paddingVertical: space.sm },
  text: { textAlign: 'center' },
}));
