import * as fc from 'fast-check';

import { useFakeClock } from './runApp';
import { Story } from './Story';

const SEED = 20250620;
const MOMENTS = ['before', 'during', 'after'];

const sometimes = (arbitrary, oneIn) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: oneIn - 1 }, { arbitrary, weight: 1 });
const mishap = fc.record({
  at: fc.nat(40),
  kind: fc.constantFrom('kill', 'fail'),
  when: fc.constantFrom(...MOMENTS),
});
const step = fc.record({
  act: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom('delete', 'hide') },
    { weight: 4, arbitrary: fc.constantFrom('restore', 'unhide', 'undo') },
    { weight: 2, arbitrary: fc.constantFrom('purgeBin', 'purgeVault', 'emptyBin') },
    {
      weight: 3,
      arbitrary: fc.constantFrom('wait', 'leave', 'restart', 'wipeAndRestart', 'toggleCard', 'togglePartial'),
    },
  ),
  picks: fc.integer({ min: 1, max: 31 }),
  allow: sometimes(fc.constant(false), 4),
  answerAfterRestart: sometimes(fc.constant(true), 5),
  freeBytes: sometimes(fc.nat(40_000), 6),
  mishap: sometimes(mishap, 2),
  recoveryMishap: sometimes(mishap, 3),
});

async function tell(steps, alterDevice) {
  const story = new Story(alterDevice);
  await story.start();
  for (const next of [...steps, { act: 'restart' }]) await story.play(next);
  return story;
}

const randomStories = (alterDevice) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 4, maxLength: 12 }),
      async (steps) => void (await tell(steps, alterDevice)),
    ),
    { seed: SEED, numRuns: 1500, endOnFailure: Boolean(alterDevice) },
  );

beforeEach(() => {
  useFakeClock();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

it('loses nothing in 1,500 random sequences', () => randomStories(), 180_000);

it.each([
  [[], { act: 'delete' }],
  [[], { act: 'hide', allow: false }],
  [[], { act: 'delete', answerAfterRestart: true }],
  [['delete'], { act: 'undo' }],
  [['hide'], { act: 'unhide' }],
  [['delete', 'restore'], { act: 'undo' }],
  [['delete', 'purgeBin'], { act: 'wait' }],
  [['hide'], { act: 'wipeAndRestart' }],
])('loses nothing after %j to a kill or a failure at any await of %j', async (before, last) => {
  const lead = before.map((act) => ({ act, picks: 0b111 }));
  let at = 0;
  for (let isMet = true; isMet; at++) {
    for (const kind of ['kill', 'fail']) {
      for (const when of MOMENTS) {
        isMet = (await tell([...lead, { ...last, picks: 0b111, mishap: { at, kind, when } }])).mishapsMet > 0;
      }
    }
  }
  expect(at).toBeGreaterThan(10);
});

describe('the same sequences catch a mechanism that', () => {
  const failure = (alterDevice) =>
    randomStories(alterDevice).then(
      () => 'nothing was lost',
      (error) => error.cause.message,
    );

  it('writes the record only after the delete', async () => {
    const recordLast = ({ files, writer, ...device }) => {
      const held = [];
      const writeText = async (path, text) =>
        path.endsWith('.pending') ? void held.push([path, text]) : files.writeText(path, text);
      const deleteThenRecord = async (ids) => {
        const answer = await writer.delete(ids);
        for (const [path, text] of held.splice(0)) await files.writeText(path, text);
        return answer;
      };
      return { ...device, files: { ...files, writeText }, writer: { ...writer, delete: deleteThenRecord } };
    };
    expect(await failure(recordLast)).toMatch(/is not listed under its own name/);
  });

  it('recovers while a dialog is still up', async () => {
    const heedless = (device) => ({ ...device, lifecycle: { ...device.lifecycle, isInFront: () => true } });
    expect(await failure(heedless)).toMatch(/bytes of .* are lost/);
  });
});
