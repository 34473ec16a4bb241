import { seededRandom } from '../random';

import { Canvas } from './Canvas';
import { branches, flowers } from './closeUps';
import { aurora, balloons, dunes, farmland, forest, mountains } from './landscapes';
import { screenshot } from './screenshot';
import { beach, city, lake, sea } from './waterscapes';

const SUBJECTS = [
  lake,
  flowers,
  sea,
  farmland,
  city,
  beach,
  mountains,
  branches,
  dunes,
  forest,
  balloons,
  aurora,
];

/** A scene's subject is its seed modulo this. */
export const SUBJECT_COUNT = SUBJECTS.length;

/** The SVG of a `scene` or a `screen`. A seed gives the same picture at every size. */
export function drawPicture(kind: string, seed: number, aspect: number, shortSide: number): string {
  const canvas = new Canvas(aspect, seededRandom(seed));
  (kind === 'screen' ? screenshot : SUBJECTS[seed % SUBJECT_COUNT]!)(canvas);
  return canvas.toSvg(shortSide);
}
