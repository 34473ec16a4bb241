import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Label } from '@/components/Label/Label';
import { TextButton } from '@/components/TextButton/TextButton';
import { corner, overPhoto, space } from '@/constants/theme';
import { shelfWording as wording } from '@/constants/wording/shelves';
import { useBackPress } from '@/hooks/shell/useBackPress';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { answerConfirmation, useConfirmation } from '@/stores/confirmationStore';

const cancel = (): void => answerConfirmation(false);

/** Asks before anything is erased. */
export function EraseDialog(): ReactNode {
  const styles = useSheet();
  const asked = useConfirmation((state) => state.asked);
  useBackPress(asked !== null, cancel);
  if (!asked) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asked.question}
      onRequestClose={cancel}
    >
      <View style={styles.scrim}>
        <ScrollView style={styles.card} contentContainerStyle={styles.content}>
          <Label role="heading" variant="heading">
            {asked.question}
          </Label>
          <Label variant="small" tone="quiet">
            {asked.warning}
          </Label>
          <View style={styles.buttons}>
            <TextButton label={wording.cancel} onPress={cancel} />
            <View style={styles.wraps}>
              <TextButton look="danger" label={asked.action} onPress={() => answerConfirmation(true)} />
            </View>
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    backgroundColor: overPhoto.scrim,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    borderRadius: corner.lg,
    backgroundColor: colors.raised,
  },
  content: { gap: 12, padding: space.lg, paddingBottom: space.md },
  wraps: { maxWidth: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginRight: -space.md },
}));
