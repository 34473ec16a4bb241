import type { Lifecycle } from '@/device/device';
import { UNDO_MS, type PendingAction } from '@/models/actionOutcome';

export interface Undoable extends Pick<PendingAction, 'kind' | 'itemIds' | 'outcome'> {
  undo(): Promise<unknown>;
  /** What waited for the window to close: an erase. */
  finish?(): void;
}

export interface UndoWindow {
  open(action: Undoable): void;
  /** Closes the window, and lets its action stand. */
  makeFinal(): void;
  undo(): Promise<void>;
}

/** The five seconds in which the last action can be undone. They run only while the app is in front. */
export function undoWindow(
  lifecycle: Lifecycle,
  publish: (pending: PendingAction | null) => void,
): UndoWindow {
  let current: Undoable | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let serial = 0;

  function close(): Undoable | null {
    const action = current;
    current = null;
    clearTimeout(timer);
    timer = undefined;
    if (action) publish(null);
    return action;
  }

  const makeFinal = (): void => close()?.finish?.();

  function show({ kind, itemIds, outcome }: Undoable): void {
    const isRunning = lifecycle.isInFront();
    if (isRunning) timer = setTimeout(makeFinal, UNDO_MS);
    publish({
      id: String(serial),
      kind,
      itemIds,
      outcome,
      expiresAt: isRunning ? Date.now() + UNDO_MS : null,
    });
  }

  // Our own dialogs come before a window opens, so any background after that is the user leaving.
  lifecycle.subscribe((inFront) => {
    if (!current) return;
    if (inFront && timer === undefined) show(current);
    else if (!inFront && timer !== undefined) makeFinal();
  });

  return {
    makeFinal,
    open(action) {
      makeFinal();
      serial++;
      show((current = action));
    },
    undo: async () => void (await close()?.undo()),
  };
}
