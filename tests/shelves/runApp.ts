import { exifDateRepository } from '@/database/exifDateRepository';
import { formerTimeRepository } from '@/database/formerTimeRepository';
import { memoryKeyValueStore } from '@/database/memoryKeyValueStore';
import { Phone } from '@/device/standIn/Phone';
import { standInDevice } from '@/device/standIn/standInDevice';
import { pathOf } from '@/models/media';
import { outcomeNotice } from '@/models/outcomeNotice';
import { libraryLoader } from '@/services/library/libraryLoader';
import { restoredDates } from '@/services/library/restoredDates';
import { shelfServices } from '@/services/shelf/shelfServices';

export const NOW = Date.UTC(2025, 5, 20, 12);

export const useFakeClock = () =>
  jest.useFakeTimers({ now: NOW, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });

/** The stand-in answers in microtasks, so one turn of the event loop ends all that can end. */
export const calm = () => new Promise((resolve) => setImmediate(resolve));

export async function pass(ms) {
  jest.advanceTimersByTime(ms);
  await calm();
}

/** One run of the app's services on a device, with what they publish kept as its fields. */
export function runApp(device, store = memoryKeyValueStore()) {
  const app = { items: [], bin: [], vault: [], phases: {}, pending: null, notice: null, progress: [] };
  const dates = restoredDates(device.media, formerTimeRepository(device.files));
  const library = libraryLoader({
    device,
    exifDateRepository: exifDateRepository(store),
    formerTimes: dates.formerTimes,
    publish: ({ items }) => (app.items = items),
    firstPaint: async () => undefined,
  });
  const { actions, recover } = shelfServices({
    device,
    store,
    library,
    dates,
    onListing(shelf, { items, phase }) {
      app[shelf] = items;
      app.phases[shelf] = phase;
    },
    onPending(pending) {
      app.pending = pending;
      if (pending) app.notice = outcomeNotice(pending.outcome);
    },
    onOutcome: (outcome) => (app.notice = outcomeNotice(outcome)),
    onProgress: (progress) => progress && app.progress.push(progress),
  });
  const started = Promise.all([library.reload(), recover()]);
  return Object.assign(app, { device, library, actions, recover, started });
}

export const photo = (path, fields = {}) => ({
  path,
  modifiedAt: NOW,
  takenAt: NOW,
  content: path,
  ...fields,
});

export const pathsOf = (items) => items.map(pathOf).sort();

/** A phone with these rows, whose app can be started, killed and started again. */
export function phoneWith(rows, options = {}) {
  const phone = new Phone({ rows, ...options });
  const values = new Map();
  return Object.assign(phone, {
    values,
    paths: () =>
      phone.library
        .items()
        .map(({ path }) => path)
        .sort(),
    async start(prompts = {}) {
      phone.killApp();
      const app = runApp(standInDevice(phone, { prompts }), memoryKeyValueStore(values));
      await calm();
      return app;
    },
  });
}

/** A system dialog that stays up until `answer` is called. */
export function heldDialog() {
  const dialog = { ask: () => new Promise((resolve) => (dialog.answer = resolve)) };
  return dialog;
}

/** Makes a call do its work and then never return, as if the app had been killed there. */
export function dieAfter(part, name) {
  const call = part[name];
  part[name] = (...args) => (call(...args), new Promise(() => undefined));
}
