import { useAppServices } from '@/providers/servicesContext';
import { useShelves } from '@/stores/shelfStore';

import { confirmErase } from './confirmErase';

/** Asks, then empties the bin. Null in a build that cannot write. */
export function useEmptyBin(): (() => Promise<void>) | null {
  const { actions } = useAppServices().shelves;
  const items = useShelves(({ bin }) => bin);
  return (
    actions &&
    (async () => {
      if (actions.turnAway('emptyBin', items.length)) return;
      if (await confirmErase('emptyBin', items)) await actions.emptyBin(items);
    })
  );
}
