import type { ReactNode } from 'react';

import { TextButton } from '@/components/TextButton/TextButton';
import { shelfWording as wording } from '@/constants/wording/shelves';
import { outcomeNotice } from '@/models/outcomeNotice';
import { useAppServices } from '@/providers/servicesContext';
import { usePendingAction } from '@/stores/actionStore';

import { Snackbar } from './Snackbar';

export function UndoSnackbar(): ReactNode {
  const { actions } = useAppServices().shelves;
  const outcome = usePendingAction(({ pending }) => pending?.outcome);
  const notice = outcome && outcomeNotice(outcome);
  return (
    notice && (
      <Snackbar notice={notice}>
        <TextButton label={wording.undo} onPress={() => void actions?.undo()} />
      </Snackbar>
    )
  );
}
