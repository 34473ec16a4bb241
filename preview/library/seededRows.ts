import { extname } from 'node:path';

import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { LibraryRow } from '@/device/standIn/libraryRow';
import { drawnPicture, SAMPLE_CLIP, SCENE_COUNT } from '@/device/standIn/previewProtocol';

import { SUBJECT_COUNT } from '../drawing/drawPicture';
import { seededRandom, type Random } from '../random';

export const SAMPLE_SIZE = 360;

const HOUR_MS = 3_600_000;
const TRIPS = ['Lake District', 'Lisbon', 'Dolomites', 'Garden', 'Lofoten', 'Brittany', 'Sahara'];
const CLIP = { mediaType: 'video', width: 640, height: 360, durationMs: 6000, picture: SAMPLE_CLIP } as const;
// A count that shares no factor with the number of subjects, so that every subject comes in every shape.
const SHAPES = [
  [4032, 3024],
  [3024, 4032],
  [3000, 2000],
  [2448, 3264],
  [2160, 2160],
  [3840, 2160],
  [8160, 6120],
  [2000, 3000],
  [3264, 2448],
  [2160, 3840],
  [7200, 2700],
] as const;

type File = Omit<LibraryRow, 'path' | 'modifiedAt'>;

/** One day out: its pictures share a folder, a place and a subject that recurs. */
interface Outing {
  folder: string;
  subject: number;
  place: Pick<LibraryRow, 'latitude' | 'longitude'>;
}

const outing = (random: Random): Outing => ({
  folder: random.chance(0.7) ? 'DCIM/Camera' : `Pictures/${random.pick(TRIPS)}`,
  subject: random.whole(0, SUBJECT_COUNT - 1),
  place: random.chance(0.6) ? { latitude: random.between(37, 60), longitude: random.between(-9, 18) } : {},
});

/** Deals each subject's scenes in turn, so that none repeats before it must. */
function sceneDealer(): (subject: number) => File {
  const dealt = new Array<number>(SUBJECT_COUNT).fill(0);
  return (subject) => {
    const seed = (subject + SUBJECT_COUNT * dealt[subject]!++) % SCENE_COUNT;
    const [width, height] = SHAPES[seed % SHAPES.length]!;
    return { width, height, picture: drawnPicture('scene', seed, width, height) };
  };
}

/** The times of `count` pictures, newest first, in bursts on days that lie further apart as they get older. */
function burstTimes(count: number, random: Random): number[][] {
  const now = Date.now();
  const years = Math.min(20, Math.max(4, Math.sqrt(count) / 20));
  const meanBurst = Math.max(7, count / (years * 250));
  const meanGap = (years * 365 * meanBurst) / count;
  const bursts: number[][] = [];
  for (let left = count, daysAgo = 0; left > 0;) {
    const usual = random.whole(1, Math.round(meanBurst * (random.chance(0.1) ? 4 : 1.5)));
    const size = Math.min(left, bursts.length === 0 ? 6 : usual);
    const midnight = startOfDay(subDays(now, daysAgo)).getTime();
    const end = Math.min(now, midnight + random.between(13, 22) * HOUR_MS);
    const start = Math.max(midnight, end - 6 * HOUR_MS);
    const times = Array.from({ length: size }, () => Math.floor(random.between(start, end) / 1000) * 1000);
    bursts.push(times.sort((a, b) => b - a));
    left -= size;
    daysAgo += Math.ceil(random.between(0.01, Math.min(meanGap * 2 - 1, bursts.length * 3)));
  }
  return bursts;
}

/** A believable library that ends today. Its pictures are drawn, or repeat those of `originals`. */
export function seededRows(count: number, originals?: readonly LibraryRow[]): LibraryRow[] {
  const random = seededRandom(1);
  const nextScene = sceneDealer();
  const paths = new Set<string>();

  function pathFor(stem: string, extension: string): string {
    let path = stem + extension;
    for (let copy = 1; paths.has(path); copy++) path = `${stem}_${copy}${extension}`;
    paths.add(path);
    return path;
  }

  function drawnFile({ folder, subject, place }: Outing, time: number): [string, string, File] {
    const stamp = format(time, 'yyyyMMdd_HHmmss');
    if (paths.size % 97 === 7) return [`DCIM/Camera/VID_${stamp}`, '.mp4', CLIP];
    if (paths.size % 19 === 11) {
      const [width, height] = random.chance(0.15) ? [2880, 6400] : [1080, 2400];
      const picture = drawnPicture('screen', paths.size % 24, width, height);
      return [`Pictures/Screenshots/Screenshot_${stamp}`, '.png', { width, height, picture }];
    }
    // The first screen shows one of each subject.
    const recurs = random.chance(0.25) && paths.size >= SUBJECT_COUNT;
    const scene = nextScene(recurs ? subject : paths.size % SUBJECT_COUNT);
    if (random.chance(0.03)) return [`Download/wallpaper-${paths.size}`, '.jpg', { ...scene, takenAt: null }];
    return [`${folder}/IMG_${stamp}`, '.jpg', { ...scene, ...place }];
  }

  function rowAt(day: Outing, time: number): LibraryRow {
    const [stem, extension, file] = drawnFile(day, time);
    const original = originals?.[paths.size % originals.length];
    return {
      sizeBytes: Math.round(file.width! * file.height! * random.between(0.2, 0.35)),
      ...(original ? { ...original, exifDate: null } : file),
      path: pathFor(stem, original ? extname(original.path) : extension),
      takenAt: file.takenAt === null ? null : time,
      modifiedAt: time,
      isFavorite: random.chance(0.09),
    };
  }

  return burstTimes(count, random).flatMap((times) => {
    const day = outing(random);
    return times.map((time) => rowAt(day, time));
  });
}
