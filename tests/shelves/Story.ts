import { memoryKeyValueStore } from '@/database/memoryKeyValueStore';
import { standInDevice } from '@/device/standIn/standInDevice';
import { fallbackFolders } from '@/models/shelfEntry';

import { Mishaps } from './mishaps';
import { calm, pass, phoneWith, photo, runApp } from './runApp';

const SIZE = 10_000;
const ORIGINALS = [
  photo('DCIM/Camera/a.jpg'),
  photo('DCIM/Camera/b.jpg', { isFavorite: true, takenAt: null }),
  photo('Download/a.jpg'),
  photo('Documents/a.jpg', { takenAt: null }),
  photo('Movies/v.mp4', { volume: 'card' }),
].map((row) => ({ ...row, sizeBytes: SIZE }));

const isWhole = (file, content) => file?.content === content && file.sizeBytes === SIZE;

/** A phone, the app on it, and a model of the one thing that may cost a file: an erase that has come due. */
export class Story {
  phone = phoneWith(ORIGINALS);
  dialogs = [];
  /** Confirmed for erasing, but Undo is still on offer. */
  doomed = new Set();
  due = new Set();
  losses = [];
  mishapsMet = 0;

  constructor(alterDevice = (device) => device) {
    this.alterDevice = alterDevice;
  }

  async start(mishap = null) {
    this.mishaps?.kill();
    jest.clearAllTimers();
    this.doomed.clear();
    const consent = () => new Promise((answer) => this.dialogs.push(answer));
    this.mishaps = new Mishaps(
      this.phone,
      () => this.checkBytes(),
      () => this.mishapsMet++,
    );
    this.mishaps.planned = mishap && { ...mishap };
    const device = this.mishaps.wrapDevice(standInDevice(this.phone, { prompts: { consent } }));
    this.app = runApp(this.alterDevice(device), this.mishaps.wrap(memoryKeyValueStore(this.phone.values)));
    await calm();
  }

  /** Plays one step to its end, and throws if an original is then lost or not listed. */
  async play(step) {
    const { phone } = this;
    phone.freeBytes = step.freeBytes ?? Infinity;
    this.mishaps.planned = step.mishap ? { ...step.mishap } : null;
    await this.begin(step);
    await calm();

    while (this.dialogs.length > 0) {
      if (step.answerAfterRestart) await this.start(step.recoveryMishap);
      this.dialogs.shift()(step.allow ?? true);
      await calm();
    }
    if (this.mishaps.isDead) await this.start(step.recoveryMishap);
    if (this.mishaps.isDead) await this.start();
    this.mishaps.planned = null;
    if (Object.values(this.app.phases).includes('failed')) await this.app.recover();

    this.checkBytes();
    this.checkListings();
    if (this.losses.length > 0) throw new Error(this.losses[0]);
  }

  async begin({ act, picks = 0xff, mishap }) {
    const { phone, app } = this;
    const picked = (items) =>
      [...items]
        .sort((a, b) => this.contentOf(a).localeCompare(this.contentOf(b)))
        .filter((_, index) => picks & (1 << index));
    const run = (items, action) => {
      if (items.length > 0) this.comeDue();
      return action(items);
    };
    const erase = (items, action) =>
      run(items, action).then(({ done }) => {
        if (done > 0) this.doomed = new Set(items.map((item) => this.contentOf(item)));
      });
    const acts = {
      delete: () => void run(picked(app.items), (items) => app.actions.moveTo('bin', items)),
      hide: () => void run(picked(app.items), (items) => app.actions.moveTo('vault', items)),
      restore: () => void run(picked(app.bin), (items) => app.actions.moveFrom('bin', items)),
      unhide: () => void run(picked(app.vault), (items) => app.actions.moveFrom('vault', items)),
      purgeBin: () => void erase(picked(app.bin), (items) => app.actions.purge('bin', items)),
      purgeVault: () => void erase(picked(app.vault), (items) => app.actions.purge('vault', items)),
      emptyBin: () => void erase(app.bin, app.actions.emptyBin),
      undo: () => void (this.doomed.clear(), app.actions.undo()),
      wait: () => (this.comeDue(), pass(5000)),
      leave: () => (this.comeDue(), phone.underDialog(calm)),
      restart: () => this.start(mishap),
      wipeAndRestart: () => (phone.values.clear(), this.start(mishap)),
      toggleCard: () => phone.unmounted.delete('card') || phone.unmounted.add('card'),
      togglePartial: () => (phone.access = phone.access === 'full' ? 'partial' : 'full'),
    };
    await acts[act]();
  }

  comeDue() {
    this.doomed.forEach((content) => this.due.add(content));
    this.doomed.clear();
  }

  contentOf({ id }) {
    return (this.phone.library.get(id) ?? this.phone.files.get(id))?.content ?? '';
  }

  isInLibrary(content) {
    return this.phone.library.items().some((item) => isWhole(item, content));
  }

  hasBytes(content) {
    const isStored = ([path, file]) => isWhole(file, content) && !path.endsWith('.part');
    return this.isInLibrary(content) || [...this.phone.files].some(isStored);
  }

  checkBytes() {
    for (const { content } of ORIGINALS) {
      if (!this.due.has(content) && !this.hasBytes(content))
        this.losses.push(`The bytes of ${content} are lost`);
    }
  }

  checkListings() {
    const shelved = [...this.app.bin, ...this.app.vault];
    for (const { path, content } of ORIGINALS) {
      // An erase that left a copy, or never ran, excuses no later loss.
      if (this.hasBytes(content)) this.due.delete(content);
      if (this.due.has(content) || this.doomed.has(content) || this.isInLibrary(content)) continue;
      const [, folder, stem] = /^(.*)\/(\w+)\.\w+$/.exec(path);
      const isListed = shelved.some(
        (item) =>
          isWhole(this.phone.files.get(item.id), content) &&
          item.filename.replace(/( \(\d+\))*\.\w+$/, '') === stem &&
          [folder, fallbackFolders[item.mediaType]].includes(item.folder.path),
      );
      if (!isListed) this.losses.push(`${path} is not listed under its own name`);
    }
  }
}
