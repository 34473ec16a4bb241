import { times, type Canvas, type Point } from './Canvas';

/** The light of a time of day. */
export interface Light {
  /** From the zenith down to the horizon. */
  sky: readonly [string, string, string];
  sun: string;
  /** The nearest land. Farther land fades into `haze`. */
  land: string;
  haze: string;
  isNight?: boolean;
}

export const DAYLIGHT: readonly Light[] = [
  { sky: ['#2f7fd1', '#8cc4ee', '#e6f3f7'], sun: '#fffbe8', land: '#12382f', haze: '#9dc0d8' },
  { sky: ['#5aa9c9', '#bfe0dd', '#fdf0cf'], sun: '#fffdf2', land: '#173d3a', haze: '#a9c9bd' },
  { sky: ['#7fa6cf', '#f2d7bd', '#ffd98f'], sun: '#fffbe6', land: '#2f3420', haze: '#d9b98a' },
];
export const TWILIGHT: readonly Light[] = [
  { sky: ['#33407d', '#d9738a', '#ffc58a'], sun: '#fff0c9', land: '#1c1635', haze: '#c47d92' },
  { sky: ['#b8475a', '#f58d52', '#ffdc8e'], sun: '#fff7d6', land: '#33151f', haze: '#e58a5e' },
  { sky: ['#7d8fcf', '#e5b9d5', '#ffe5d0'], sun: '#fffaf0', land: '#282a55', haze: '#bba8d1' },
  { sky: ['#12405c', '#4f97a0', '#f7d197'], sun: '#fff2cc', land: '#0a222f', haze: '#6c9ea0' },
];
export const NIGHT: Light = {
  sky: ['#070d29', '#17306a', '#4d6ca8'],
  sun: '#f1f4ff',
  land: '#050a1c',
  haze: '#34508c',
  isNight: true,
};
export const ANY_LIGHT = [...DAYLIGHT, ...TWILIGHT, NIGHT];

export function stars(canvas: Canvas, horizon: number): void {
  const { between } = canvas.random;
  times(160, () =>
    canvas.disc(between(0, canvas.width), between(0, horizon), between(1, 3), '#ffffff', between(0.2, 1)),
  );
}

function cloud(canvas: Canvas, x: number, y: number, colour: string): void {
  const { between } = canvas.random;
  canvas.transformed(`translate(${x} ${y}) scale(1 ${between(0.12, 0.26)})`, () =>
    times(5, () => canvas.glow(between(-220, 220), between(-110, 110), between(140, 300), colour, 0.55)),
  );
}

/** Paints the sky, and returns the x of its sun or moon. */
export function sky(canvas: Canvas, light: Light, horizon: number): number {
  const { between, whole } = canvas.random;
  const [x, y] = [canvas.width * between(0.22, 0.78), horizon * between(0.4, 0.75)];
  canvas.rect(0, 0, canvas.width, canvas.height, light.sky[2]);
  canvas.rect(0, 0, canvas.width, horizon, canvas.fade(...light.sky));
  if (light.isNight) stars(canvas, horizon);
  canvas.glow(x, y, light.isNight ? 190 : 460, light.sun, 0.7);
  canvas.disc(x, y, between(34, 62), light.sun);
  if (!light.isNight) {
    times(whole(2, 5), () =>
      cloud(canvas, between(0, canvas.width), horizon * between(0.12, 0.7), light.sun),
    );
  }
  return x;
}

/** A line across the canvas, by midpoint displacement: `roughness` 0.3 rolls and 0.55 is rock. */
export function skyline(canvas: Canvas, y: number, rise: number, roughness: number): Point[] {
  const { between } = canvas.random;
  let heights = Array.from({ length: Math.round(canvas.width / 380) + 1 }, () => y - between(0, rise));
  times(5, (depth) => {
    const reach = rise * roughness ** (depth + 1) * 0.6;
    heights = heights.flatMap((here, at, all) =>
      at === 0 ? [here] : [(all[at - 1]! + here) / 2 + between(-reach, reach), here],
    );
  });
  return heights.map((height, at) => [(canvas.width * at) / (heights.length - 1), height]);
}

export function swell(canvas: Canvas, y: number, rise: number): Point[] {
  const { between } = canvas.random;
  const [phase, length] = [between(0, 7), between(170, 330)];
  return Array.from({ length: 81 }, (_, at) => {
    const x = (canvas.width * at) / 80;
    return [x, y + rise * (Math.sin(phase + x / length) + 0.3 * Math.sin(phase * 3 + (2.3 * x) / length))];
  });
}

export function fillBelow(canvas: Canvas, line: readonly Point[], fill: string): void {
  canvas.shape([...line, [canvas.width, canvas.height], [0, canvas.height]], fill);
}

export function pine(canvas: Canvas, [x, y]: Point, height: number, colour: string): void {
  const side = (sign: number): Point[] =>
    Array.from({ length: 14 }, (_, at) => [
      x + sign * height * 0.017 * (at + 1) * (at % 2 ? 1 : 0.45),
      y - height + (height * (at + (at % 2 ? 2 : 1))) / 14,
    ]);
  canvas.shape([[x, y - height], ...side(1), ...side(-1).reverse()], colour);
}

export function birds(canvas: Canvas, below: number, colour: string): void {
  const { between, whole } = canvas.random;
  const x = canvas.width * between(0.2, 0.8);
  times(whole(0, 5), () => {
    const span = between(9, 18);
    const wing = `q${span / 2} ${-span * 0.7} ${span} 0`;
    canvas.line(`M${x + between(-130, 130)} ${below * between(0.3, 0.6)}${wing}${wing}`, colour, 2.6);
  });
}

export function ripples(canvas: Canvas, waterline: number, x: number, spread: number, colour: string): void {
  const { between } = canvas.random;
  times(110, () => {
    const depth = between(0.05, 1) ** 2;
    const y = waterline + depth * (canvas.height - waterline);
    const at = x + between(-spread, spread) * (0.4 + depth);
    canvas.oval(at, y, between(10, 60) * (0.4 + depth), 1 + depth * 3, colour, between(0.15, 0.6));
  });
}
