import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/components/Label/Label';
import { TextButton } from '@/components/TextButton/TextButton';
import { corner, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';

interface BannerProps {
  text: string;
  action: string;
  onPress: () => void;
}

/** Says that the list under it is not the whole library, and offers the way to change that. */
export function Banner({ text, action, onPress }: BannerProps): ReactNode {
  const styles = useSheet();
  return (
    <View style={styles.banner}>
      <Label variant="small" style={styles.text}>
        {text}
      </Label>
      <TextButton label={action} onPress={onPress} />
    </View>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 10,
    marginVertical: space.xs,
    paddingLeft: 12,
    borderRadius: corner.md,
    backgroundColor: colors.well,
  },
  text: { flex: 1, paddingVertical: space.xs },
}));
