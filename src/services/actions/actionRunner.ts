import type { Lifecycle } from '@/device/device';
import {
  MOST_ITEMS_AN_ACTION,
  type ActionKind,
  type Outcome,
  type PendingAction,
  type WorkProgress,
} from '@/models/actionOutcome';

import { undoWindow, type Undoable } from './undoWindow';

export interface ActionListeners {
  onPending(pending: PendingAction | null): void;
  onProgress(progress: WorkProgress | null): void;
  /** For an outcome that has no Undo. One that has is part of the pending action. */
  onOutcome(outcome: Outcome): void;
}

export interface ActionResult {
  outcome: Outcome;
  undoable?: Omit<Undoable, 'outcome'>;
}

export interface ActionRunner {
  /** Runs what the user asked for, if nothing else that they asked for is running. Never rejects. */
  run(kind: ActionKind, count: number, work: () => Promise<ActionResult>): Promise<Outcome>;
  /** Says so, and returns the outcome, where an action on that many items cannot start now. */
  turnAway(kind: ActionKind, count: number): Outcome | null;
  /** Runs the app's own work, such as an erase that has come due, when its turn comes. */
  enqueue<Result>(work: () => Promise<Result>): Promise<Result>;
  undo(): Promise<void>;
}

/** One piece of work at a time, so that no two ever touch the same file. */
export function actionRunner(lifecycle: Lifecycle, listeners: ActionListeners): ActionRunner {
  const pending = undoWindow(lifecycle, listeners.onPending);
  let queue: Promise<unknown> = Promise.resolve();
  let isBusy = false;

  function enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work).finally(() => listeners.onProgress(null));
    queue = result.catch(console.warn);
    return result;
  }

  function turnAway(kind: ActionKind, asked: number): Outcome | null {
    const isTooMany = asked > MOST_ITEMS_AN_ACTION && kind !== 'emptyBin';
    if (!isTooMany && !isBusy) return null;
    const outcome: Outcome = { kind, asked, done: 0, problem: { type: isTooMany ? 'tooMany' : 'busy' } };
    listeners.onOutcome(outcome);
    return outcome;
  }

  async function run(kind: ActionKind, asked: number, work: () => Promise<ActionResult>): Promise<Outcome> {
    if (asked === 0) return { kind, asked, done: 0 };
    const turnedAway = turnAway(kind, asked);
    if (turnedAway) return turnedAway;

    isBusy = true;
    pending.makeFinal();
    const { outcome, undoable } = await enqueue(work).catch((): ActionResult => ({
      outcome: { kind, asked, done: 0, problem: { type: 'failed' } },
    }));
    isBusy = false;
    if (undoable && outcome.done > 0) pending.open({ ...undoable, outcome });
    else listeners.onOutcome(outcome);
    return outcome;
  }

  return { run, turnAway, enqueue, undo: pending.undo };
}
