export const MOST_ITEMS_AN_ACTION = 500;
export const UNDO_MS = 5000;

export type UndoableKind = 'delete' | 'hide' | 'purge' | 'emptyBin' | 'unhide' | 'restore';
export type ActionKind = UndoableKind | 'favourite' | 'share';

export type Problem =
  | { type: 'tooMany' | 'busy' | 'refused' | 'locationRefused' | 'missing' | 'failed' }
  | { type: 'noSpace'; neededBytes: number; binBytes: number };

/** How an action ended. */
export interface Outcome {
  kind: ActionKind;
  /** How many items it was asked to handle, and how many it did. */
  asked: number;
  done: number;
  /** Why the rest were left where they are. */
  problem?: Problem | undefined;
  /** The fallback folders that restored items went to, once for each such item. */
  rerouted?: readonly string[];
  favouritesLost?: boolean;
}

/** The last action, while it can still be undone. */
export interface PendingAction {
  id: string;
  kind: UndoableKind;
  itemIds: readonly string[];
  /** Null until the app is in front again, when the five seconds start. */
  expiresAt: number | null;
  outcome: Outcome;
}

export interface WorkProgress {
  step: 'copying' | 'checking' | 'restoring' | 'erasing';
  done: number;
  total: number;
}

/** What the snackbar says. */
export interface Notice {
  text: string;
  detail?: string;
}
