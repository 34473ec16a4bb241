import { coordinatesOfIso6709, dateOfExif, realPosition } from './fileFacts';

test.each([
  [{ DateTimeOriginal: '2011:01:13 14:33:39', DateTime: '2020:02:02 02:02:02' }, '2011-01-13T14:33:39'],
  [
    { DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: '2011-01-13 14:33:39' },
    '2011-01-13T14:33:39',
  ],
  [{ DateTimeOriginal: '    :  :     :  :  ' }, null],
  [{}, null],
])('the date of %j is %s', (tags, date) => expect(dateOfExif(tags)).toBe(date));

test.each([
  ['+48.8577+002.2950/', { latitude: 48.8577, longitude: 2.295 }],
  ['-33.8568-070.6483+520.000/', { latitude: -33.8568, longitude: -70.6483 }],
  ['+00.0000-078.4678/', { latitude: 0, longitude: -78.4678 }],
  ['+00.0000+000.0000/', null],
  ['\0\0\0\0', null],
])('the position of %j is %j', (text, place) =>
  expect(realPosition(coordinatesOfIso6709(text))).toEqual(place),
);

test('a position that was zeroed into 0/0 is none', () => {
  expect(realPosition({ latitude: NaN, longitude: NaN })).toBeNull();
});
