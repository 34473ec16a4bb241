import { libraryItem } from '../../tests/libraryItems';

import { detailRows } from './itemDetails';
import { folderAt } from './media';

const shown = (item, facts) =>
  Object.fromEntries(detailRows(item, { folder: item.folder, ...facts }).map((row) => [row.name, row.value]));

test('a video on a card has its duration, its card and its position', () => {
  const item = libraryItem({
    filename: 'sea.mp4',
    mediaType: 'video',
    durationMs: 83_000,
    takenAt: new Date(2025, 2, 3, 14, 5).getTime(),
    folder: folderAt('1a2b-3c4d', 'Movies'),
  });
  expect(shown(item, { sizeBytes: 2_500_000, position: { latitude: -34.9, longitude: 0.1234567 } })).toEqual({
    filename: 'sea.mp4',
    folder: 'SD card 1A2B-3C4D/Movies',
    date: 'Mon 3 Mar 2025, 14:05',
    dimensions: '400 × 300',
    size: '2.5 MB',
    duration: '1:23',
    location: '-34.90000, 0.12346',
  });
});

test('what is not known is said to be so', () => {
  const item = libraryItem({ width: null, modifiedAt: null });
  expect(shown(item, { sizeBytes: null, position: 'none' })).toEqual({
    filename: 'a.jpg',
    folder: 'DCIM/Camera',
    date: 'No date',
    dimensions: 'Unknown',
    size: 'Unknown',
  });
});
