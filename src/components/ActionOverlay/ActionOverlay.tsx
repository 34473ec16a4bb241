import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';
import { useBarClearance } from '@/hooks/shell/useBarClearance';
import { noteActivity } from '@/stores/activityStore';

import { EraseDialog } from './EraseDialog';
import { NoticeSnackbar } from './NoticeSnackbar';
import { ProgressSnackbar } from './ProgressSnackbar';
import { UndoSnackbar } from './UndoSnackbar';

interface ActionOverlayProps {
  isOverViewer: boolean;
  /** The screens. */
  children: ReactNode;
}

/** The viewer's video controls stand over its bottom bar. */
const VIDEO_CONTROLS_HEIGHT = 56;

function seeTouch(): boolean {
  noteActivity();
  return false;
}

/** Lies over every screen: messages, Undo, progress and the erase dialog. It also sees every touch, for the vault. */
export function ActionOverlay({ isOverViewer, children }: ActionOverlayProps): ReactNode {
  const { left, right } = useSafeAreaInsets();
  const bottom = useBarClearance() - space.sm + (isOverViewer ? VIDEO_CONTROLS_HEIGHT : 0);
  return (
    <View
      style={styles.app}
      onStartShouldSetResponderCapture={seeTouch}
      onMoveShouldSetResponderCapture={seeTouch}
    >
      {children}
      <View
        collapsable={false}
        role="status"
        aria-live="polite"
        pointerEvents="box-none"
        style={[styles.stack, { left, right, bottom }]}
      >
        <NoticeSnackbar />
        <ProgressSnackbar />
        <UndoSnackbar />
      </View>
      <EraseDialog />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  stack: { position: 'absolute', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
});
