import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { space } from '@/constants/theme';
import { shelfWording as wording } from '@/constants/wording/shelves';
import { themedStyles } from '@/hooks/theme/themedStyles';
import type { WorkProgress } from '@/models/actionOutcome';
import { useAppTheme } from '@/providers/themeContext';
import { useWorkProgress } from '@/stores/actionStore';

import { Snackbar } from './Snackbar';

/** Work that ends sooner shows nothing, so that the bar does not flash. */
const LONG_WORK_MS = 400;

function OnceLong({ progress: { step, done, total } }: { progress: WorkProgress }): ReactNode {
  const styles = useSheet();
  const { colors } = useAppTheme();
  const [isLong, setIsLong] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsLong(true), LONG_WORK_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isLong && (
      <Snackbar notice={{ text: wording.steps[step], detail: wording.stepCount(done + 1, total) }}>
        <ActivityIndicator
          aria-label={wording.steps[step]}
          color={colors.accentText}
          style={styles.spinner}
        />
        <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
      </Snackbar>
    )
  );
}

export function ProgressSnackbar(): ReactNode {
  const progress = useWorkProgress((state) => state.progress);
  return progress && <OnceLong progress={progress} />;
}

const useSheet = themedStyles(({ colors }) => ({
  spinner: { marginRight: space.md },
  fill: { position: 'absolute', left: 0, bottom: 0, height: space.xs, backgroundColor: colors.accent },
}));
