import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner } from '@/constants/theme';
import { useBackPress } from '@/hooks/shell/useBackPress';
import { themedStyles } from '@/hooks/theme/themedStyles';

const MAX_WIDTH = 640;

interface DrawerProps {
  label: string;
  /** A share of the screen, such as `70%`. Without it the sheet is as tall as its content. */
  height?: string;
  onClosed: () => void;
  /** One of @gorhom/bottom-sheet's views or lists. */
  children: ReactNode;
}

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Close" />
);

/** A bottom sheet over its parent. Mount it to open it, and unmount it in `onClosed`. */
export function Drawer({ label, height, onClosed, children }: DrawerProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const marginHorizontal = Math.max(left, right, (useWindowDimensions().width - MAX_WIDTH) / 2);
  const sheet = useRef<BottomSheet>(null);
  const isOpen = useRef(false);
  // The sheet ignores a request to close until it has opened.
  useBackPress(true, () => (isOpen.current ? sheet.current?.forceClose() : onClosed()));

  return (
    <View role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={top}
        enablePanDownToClose
        {...(height && { snapPoints: [height], enableDynamicSizing: false })}
        backdropComponent={Backdrop}
        backgroundComponent={Ground}
        handleComponent={Grip}
        style={{ marginHorizontal }}
        onChange={(index) => (isOpen.current = index >= 0)}
        onClose={onClosed}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

// The library's own two announce themselves as sliders that cannot be adjusted.
const Ground = (): ReactNode => <View style={[StyleSheet.absoluteFill, useSheet().ground]} />;
const Grip = (): ReactNode => <View style={useSheet().grip} />;

const useSheet = themedStyles(({ colors }) => ({
  ground: { backgroundColor: colors.raised, borderTopLeftRadius: corner.lg, borderTopRightRadius: corner.lg },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: colors.textSecondary,
  },
}));
