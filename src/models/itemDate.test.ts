import { libraryItem, libraryOf, NOW } from '../../tests/libraryItems';
import { inTimeZone } from '../../tests/timeZone';

import { applyChips, noChips } from './chips';
import { dateInName } from './itemDate';
import { periodTitle, spokenItem } from './itemLabels';
import { sectionStarts } from './sections';

const at = (text) => new Date(text).getTime();
const header = (row, grouping = 'day') => periodTitle(libraryItem(row).createdAt, grouping);
const headers = (items) =>
  sectionStarts(items, 'day')
    .slice(0, -1)
    .map((start) => periodTitle(items[start].createdAt, 'day'));
const COPIED = at('2025-02-01T12:00');

describe('an item’s date', () => {
  test('an afternoon in Los Angeles that crosses midnight UTC has one header', () =>
    inTimeZone('America/Los_Angeles', () => {
      const items = libraryOf([
        { takenAt: at('2024-01-15T15:50-08:00') },
        { takenAt: at('2024-01-15T16:10-08:00') },
      ]);
      expect(headers(items)).toEqual(['Mon 15 Jan 2024']);
    }));

  test('the hour that Berlin repeats has one header, and keeps its true order', () =>
    inTimeZone('Europe/Berlin', () => {
      const items = libraryOf([{ takenAt: at('2024-10-27T00:30Z') }, { takenAt: at('2024-10-27T01:15Z') }]);
      expect(headers(items)).toEqual(['Sun 27 Oct 2024']);
      expect(items[0].createdAt).toBe(at('2024-10-27T01:15Z'));
    }));

  test('a date taken of zero gives way to the modified time', () => {
    expect(header({ takenAt: 0, modifiedAt: at('2024-06-12T12:00') })).toBe('Wed 12 Jun 2024');
  });

  test('the year 10000 gives way to the modified time, and is not Recent', () => {
    const row = { takenAt: Date.UTC(10000, 0, 1), modifiedAt: at('2024-06-12T12:00') };
    expect(header(row, 'month')).toBe('June 2024');
    const limits = { now: NOW, recentDays: 30, highResMegapixels: 12 };
    expect(applyChips([libraryItem(row)], { ...noChips, recent: true }, limits)).toEqual([]);
  });

  test('a scan from 1955 keeps its date, and one from before photography does not', () => {
    expect(header({ takenAt: at('1955-11-05T12:00') })).toBe('Sat 5 Nov 1955');
    expect(header({ takenAt: Date.UTC(1601, 0, 1), modifiedAt: COPIED })).toBe('Sat 1 Feb 2025');
  });

  test('a date in the name beats the day the file was copied', () => {
    expect(header({ filename: 'IMG-20230311-WA0002.jpg', modifiedAt: COPIED })).toBe('Sat 11 Mar 2023');
  });

  test('the EXIF date beats the name and the day the file was copied', () => {
    const row = { exifDate: '2011-01-13T14:33:39', filename: 'IMG_20200101.jpg', modifiedAt: COPIED };
    expect(header(row)).toBe('Thu 13 Jan 2011');
    expect(header({ ...row, exifDate: '0000-00-00T00:00:00' })).toBe('Wed 1 Jan 2020');
  });

  test('digits inside a longer number are no date', () => {
    expect(header({ filename: 'FB_IMG_1620110112345.jpg', modifiedAt: at('2021-05-04T12:00') })).toBe(
      'Tue 4 May 2021',
    );
  });

  test('items with no believable date share one last section', () => {
    const items = libraryOf([{ modifiedAt: null }, { takenAt: at('1900-01-01T12:00') }, { modifiedAt: 0 }]);
    expect(headers(items)).toEqual(['Mon 1 Jan 1900', 'No date']);
  });
});

test.each([
  ['IMG_20240612.jpg', '2024-06-12T00:00:00'],
  ['IMG_20240612_143005.jpg', '2024-06-12T14:30:05'],
  ['PXL_20240612_143005123.MP.jpg', '2024-06-12T14:30:05'],
  ['Screenshot_20151011-144144.avif', '2015-10-11T14:41:44'],
  ['Screenshot_2024-06-12-14-30-05-123_com.app.png', '2024-06-12T14:30:05'],
  ['WhatsApp Image 2024-06-12 at 2.30.05 PM.jpeg', '2024-06-12T14:30:05'],
  ['signal-2024-06-12-143005.jpg', '2024-06-12T14:30:05'],
  ['2024-06-12 14.30.05.JPG', '2024-06-12T14:30:05'],
  ['IMG20240612143005.jpg', null],
  ['IMG_20240612_996655.jpg', '2024-06-12T00:00:00'],
  ['IMG_20240612_0001.jpg', '2024-06-12T00:00:00'],
  ['20249999_20240612.jpg', '2024-06-12T00:00:00'],
  ['IMG_20240229.jpg', '2024-02-29T00:00:00'],
  ['IMG_20230229.jpg', null],
  ['IMG_20241301.jpg', null],
  ['IMG_19891231.jpg', null],
  ['IMG_20250622.jpg', null],
  ['120240612.jpg', null],
  ['2024-0612.jpg', null],
])('the date in %s is %s', (name, expected) => {
  expect(dateInName(name, NOW)).toBe(expected && at(expected));
});

test('a tile reads out its kind, length, date and favourite mark', () => {
  const item = libraryItem({
    mediaType: 'video',
    durationMs: 12_200,
    takenAt: at('2025-03-03T14:05'),
    isFavorite: true,
  });
  expect(spokenItem(item)).toBe('Video, 12 seconds, Mon 3 Mar 2025, 14:05, favourite');
  expect(spokenItem({ ...item, durationMs: 61_000, isFavorite: false })).toBe(
    'Video, 1 minute 1 second, Mon 3 Mar 2025, 14:05',
  );
});
