import type { ActionKind, Outcome, Problem } from '@/models/actionOutcome';
import type { MediaItem, ShelfName } from '@/models/media';
import { bytesOfStored, type ShelfEntry } from '@/models/shelfEntry';
import { bringBack } from '@/services/shelf/bringBack';
import type { MoveParts, Setback } from '@/services/shelf/moveParts';
import type { Shelf } from '@/services/shelf/Shelf';
import { stow, type StowRequest } from '@/services/shelf/stow';
import { untilReturn } from '@/services/untilInFront';

import type { ActionResult, ActionRunner } from './actionRunner';

type Items = readonly MediaItem[];

/** All that the user can do to items. Each reports its own outcome, and none rejects. */
export interface MediaActions {
  share(items: Items): Promise<Outcome>;
  /** Marks them all, or unmarks them where all are favourites already. */
  toggleFavourite(items: Items): Promise<Outcome>;
  /** Delete, or Hide. */
  moveTo(shelf: ShelfName, items: Items): Promise<Outcome>;
  /** Restore, or Unhide. */
  moveFrom(shelf: ShelfName, items: Items): Promise<Outcome>;
  /** The items leave the list at once. Their files are erased when Undo's time is up. */
  purge(shelf: ShelfName, items: Items): Promise<Outcome>;
  /** Takes the items that the user was asked about, so that none that arrived since is erased. */
  emptyBin(items: Items): Promise<Outcome>;
  undo(): Promise<void>;
  turnAway: ActionRunner['turnAway'];
}

const kinds = {
  bin: { to: 'delete', from: 'restore' },
  vault: { to: 'hide', from: 'unhide' },
} as const;

export const areAllFavourites = (items: Items): boolean => items.every((item) => item.isFavorite);

export function mediaActions(
  parts: MoveParts,
  shelves: Record<ShelfName, Shelf>,
  runner: ActionRunner,
  onOutcome: (outcome: Outcome) => void,
): MediaActions {
  const { device, writer, library } = parts;
  const forgetPictures = (): Promise<void> => device.shell.forgetPictures().catch(console.warn);

  function outcomeOf(kind: ActionKind, asked: number, done: number, setback?: Setback): Outcome {
    // Emptying the bin is no advice to someone who is restoring from it.
    const binBytes = (): number => (kind === 'restore' ? 0 : bytesOfStored(shelves.bin.listing.items));
    const problem: Problem | undefined =
      setback?.type === 'noSpace' ? { ...setback, binBytes: binBytes() } : setback;
    return { kind, asked, done, problem: problem ?? (done < asked ? { type: 'missing' } : undefined) };
  }

  /** An undo is itself a move, but offers no Undo. */
  const undoBy = (kind: ActionKind, count: number, move: () => Promise<ActionResult>) => () =>
    runner.run(kind, count, async () => ({ outcome: (await move()).outcome }));

  async function moveTo(shelf: Shelf, requests: readonly StowRequest[]): Promise<ActionResult> {
    const { to: kind, from: reverse } = kinds[shelf.name];
    const { entries, setback } = await library.whileWriting(() => stow(parts, shelf, requests));
    if (kind === 'hide' && entries.length > 0) await forgetPictures();
    return {
      outcome: outcomeOf(kind, requests.length, entries.length, setback),
      undoable: {
        kind,
        itemIds: entries.map(({ originalId }) => originalId ?? ''),
        undo: undoBy(reverse, entries.length, () => moveFrom(shelf, entries, entries.length)),
      },
    };
  }

  async function moveFrom(
    shelf: Shelf,
    entries: readonly ShelfEntry[],
    asked: number,
  ): Promise<ActionResult> {
    const { from: kind, to: reverse } = kinds[shelf.name];
    const { returned, setback, favouritesLost } = await library.whileWriting(() =>
      bringBack(parts, shelf, entries),
    );
    const rerouted = returned.flatMap(({ item, isRerouted }) => (isRerouted ? item.folder.path : []));
    return {
      outcome: { ...outcomeOf(kind, asked, returned.length, setback), rerouted, favouritesLost },
      undoable: {
        kind,
        itemIds: returned.map(({ item }) => item.id),
        undo: undoBy(reverse, returned.length, () => moveTo(shelf, returned)),
      },
    };
  }

  async function erase(shelf: Shelf, entries: readonly ShelfEntry[]): Promise<void> {
    const total = entries.length;
    const erased = new Set(
      await shelf.discard(entries, (done) => parts.report({ step: 'erasing', done, total })),
    );
    await forgetPictures();
    if (erased.size === total) return;
    shelf.list(entries.filter((entry) => !erased.has(entry)));
    onOutcome(outcomeOf('purge', total, erased.size, { type: 'failed' }));
  }

  const eraseLater = (kind: 'purge' | 'emptyBin', shelf: Shelf, items: Items): Promise<Outcome> =>
    runner.run(kind, items.length, async () => {
      const entries = shelf.entriesOf(items);
      shelf.unlist(entries);
      return {
        outcome: outcomeOf(kind, items.length, entries.length),
        undoable: {
          kind,
          itemIds: entries.map(({ id }) => shelf.folder.path(id)),
          undo: async () => shelf.list(entries),
          finish: () => void runner.enqueue(() => erase(shelf, entries)),
        },
      };
    });

  async function toggleFavourite(items: Items): Promise<ActionResult> {
    const isFavorite = !areAllFavourites(items);
    const ids = items.flatMap((item) => (item.isFavorite === isFavorite ? [] : item.id));
    if ((await writer.setFavorite(ids, isFavorite)) === 'refused') {
      return { outcome: outcomeOf('favourite', items.length, 0, { type: 'refused' }) };
    }
    library.markFavorite(ids, isFavorite);
    return { outcome: outcomeOf('favourite', items.length, items.length) };
  }

  return {
    share: (items) =>
      runner.run('share', items.length, async () => {
        const shared = items.map(({ uri, mediaType }) => ({ uri, mediaType }));
        // A receiving app need never answer, which must not hold up the next action.
        await Promise.race([untilReturn(device.lifecycle), writer.share(shared)]);
        return { outcome: outcomeOf('share', items.length, items.length) };
      }),
    toggleFavourite: (items) =>
      runner.run('favourite', items.length, () => library.whileWriting(() => toggleFavourite(items))),
    moveTo: (name, items) =>
      runner.run(kinds[name].to, items.length, () =>
        moveTo(
          shelves[name],
          items.map((item) => ({ item })),
        ),
      ),
    moveFrom: (name, items) =>
      runner.run(kinds[name].from, items.length, () =>
        moveFrom(shelves[name], shelves[name].entriesOf(items), items.length),
      ),
    purge: (name, items) => eraseLater('purge', shelves[name], items),
    emptyBin: (items) => eraseLater('emptyBin', shelves.bin, items),
    undo: runner.undo,
    turnAway: runner.turnAway,
  };
}
