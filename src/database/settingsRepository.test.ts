import { defaultSettings } from '@/models/settings';

import { memoryKeyValueStore } from './memoryKeyValueStore';
import { settingsRepository } from './settingsRepository';

const loadFrom = (text) => settingsRepository(memoryKeyValueStore(new Map([['settings', text]]))).load();
const chosen = { grouping: 'month', layout: 'masonry', columns: 5, recentDays: 7, highResMegapixels: 12.5 };

test('saved settings load again', async () => {
  const store = memoryKeyValueStore();
  await settingsRepository(store).save(chosen);
  expect(await settingsRepository(store).load()).toEqual(chosen);
});

test('format 1 opens whole', async () => {
  const text =
    '{"version":1,"grouping":"month","layout":"masonry","columns":5,"recentDays":7,"highResMegapixels":12.5}';
  expect(await loadFrom(text)).toEqual(chosen);
});

test('a damaged value falls back to its default, and the others stay', async () => {
  const text = JSON.stringify({ ...chosen, columns: 6, recentDays: '7', layout: null });
  expect(await loadFrom(text)).toEqual({ ...defaultSettings, grouping: 'month', highResMegapixels: 12.5 });
});

test.each(['{"columns":', '', 'null', '[]', '5'])('%j gives the defaults', async (text) => {
  expect(await loadFrom(text)).toEqual(defaultSettings);
});
