import { Phone } from '@/device/standIn/Phone';
import { standInDevice } from '@/device/standIn/standInDevice';

import { connectFakeAndroid } from './fakeAndroid/connectFakeAndroid';

/** Runs `suite` on each implementation of `Device`. `start(phoneOptions, prompts)` gives a phone and its device. */
export const onBothDevices = (suite) =>
  describe.each([
    ['the stand-in', standInDevice],
    ['Android', connectFakeAndroid],
  ])('%s', (_, connect) =>
    suite(async (options, prompts) => {
      const phone = new Phone(options);
      return { phone, ...(await connect(phone, { prompts })) };
    }),
  );

export const JUNE = Date.UTC(2024, 5, 12);
export const AWKWARD_NAME = 'Café #1 100% [a|b]? %20+.JPG';

export const fileRow = (path, changes) => ({ path, modifiedAt: JUNE, takenAt: JUNE, ...changes });

export const namesOf = (rows) => rows.map(({ filename }) => filename).sort();

export const rowNamed = async (media, name) => (await media.list()).find(({ filename }) => filename === name);
