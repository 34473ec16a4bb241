import { mix, times, type Canvas } from './Canvas';
import {
  ANY_LIGHT,
  birds,
  DAYLIGHT,
  fillBelow,
  NIGHT,
  pine,
  sky,
  skyline,
  stars,
  swell,
  TWILIGHT,
  type Light,
} from './scenery';

export function ranges(canvas: Canvas, light: Light, top: number, bottom: number, count: number): void {
  times(count, (layer) => {
    const nearness = layer / (count - 1);
    const colour = mix(light.haze, light.land, 0.12 + nearness * 0.85);
    const line = skyline(canvas, top + (bottom - top) * nearness, 290 - nearness * 170, 0.52);
    fillBelow(canvas, line, canvas.fade(colour, mix(colour, light.sky[2], 0.55 * (1 - nearness))));
  });
}

export function mountains(canvas: Canvas): void {
  const light = canvas.random.pick(ANY_LIGHT);
  sky(canvas, light, canvas.height * 0.55);
  birds(canvas, canvas.height * 0.5, light.land);
  ranges(canvas, light, canvas.height * 0.6, canvas.height * 0.98, 5);
}

export function forest(canvas: Canvas): void {
  const { between, pick } = canvas.random;
  const light = pick([...DAYLIGHT, ...ANY_LIGHT]);
  sky(canvas, light, canvas.height * 0.45);
  ranges(
    canvas,
    { ...light, land: mix(light.haze, light.land, 0.25) },
    canvas.height * 0.5,
    canvas.height * 0.56,
    2,
  );
  times(4, (layer) => {
    const colour = mix(light.haze, light.land, 0.35 + layer * 0.21);
    const line = swell(canvas, canvas.height * (0.6 + layer * 0.125), 35);
    fillBelow(canvas, line, canvas.fade(colour, light.haze, light.haze));
    if (layer === 3) fillBelow(canvas, line, colour);
    line.forEach((point, at) => {
      if (at % (layer + 1) === 0) pine(canvas, point, between(45, 95) * (1 + layer * 0.8), colour);
    });
  });
}

export function dunes(canvas: Canvas): void {
  const light = canvas.random.pick([...DAYLIGHT, ...TWILIGHT]);
  sky(canvas, light, canvas.height * 0.5);
  times(5, (layer) => {
    const lit = mix(light.sky[2], '#e8903f', 0.4 + layer * 0.14);
    const shade = mix('#a3431f', light.land, 0.1 + layer * 0.08);
    fillBelow(
      canvas,
      swell(canvas, canvas.height * (0.5 + layer * 0.1), 22 + layer * 14),
      canvas.fade(lit, shade, shade),
    );
  });
}

const FIELDS = [
  ['#a9c46c', '#6b9e4b', '#e3c95b', '#3f7a43'],
  ['#c9c47a', '#8a9c52', '#9c7fd1', '#6a4fa8'],
  ['#e8c872', '#d19a45', '#a8a24f', '#b8702f'],
] as const;

export function farmland(canvas: Canvas): void {
  const { between, pick, whole } = canvas.random;
  const light = pick(DAYLIGHT);
  sky(canvas, light, canvas.height * 0.5);
  fillBelow(canvas, skyline(canvas, canvas.height * 0.52, 110, 0.4), light.haze);
  pick(FIELDS).forEach((crop, layer) => {
    const line = swell(canvas, canvas.height * (0.55 + layer * 0.1), 22 + layer * 9);
    const first = whole(5, 60);
    times(layer < 3 ? whole(2, 5) : 0, (tree) => {
      const [x, y] = line[first + tree * 3]!;
      const size = between(22, 32) * (1 + layer * 0.6);
      canvas.oval(x, y - size * 0.8, size * 0.26, size, mix(light.haze, '#1f452c', 0.7 + layer * 0.15));
    });
    fillBelow(canvas, line, canvas.fade(mix(crop, light.sun, 0.2), mix(crop, light.land, 0.45)));
  });
  const blossom = pick(['#e8452f', '#fff6dc', '#f7d13f']);
  times(170, () => {
    const depth = between(0, 1);
    canvas.disc(between(0, canvas.width), canvas.height * (0.9 + depth * 0.1), 2 + depth * 6, blossom, 0.9);
  });
}

export function aurora(canvas: Canvas): void {
  const { between, pick } = canvas.random;
  canvas.rect(0, 0, canvas.width, canvas.height, canvas.fade('#050a24', '#0b2a4a', '#1d6068'));
  stars(canvas, canvas.height * 0.8);
  times(2, (band) => {
    const curtain = canvas.fade('#7a4fe000', `${pick(['#8a5fe8', '#2fb8d9'])}55`, '#4ff0a8cc', '#4ff0a800');
    for (const [x, y] of swell(canvas, canvas.height * (0.42 + band * 0.18), 100)) {
      const height = between(330, 460);
      canvas.oval(x, y - height * 0.3, canvas.width / 38, height / 2, curtain, between(0.15, 0.32));
    }
  });
  fillBelow(canvas, skyline(canvas, canvas.height * 0.88, 220, 0.55), canvas.fade('#9cc4d9', '#14294a'));
  const shore = swell(canvas, canvas.height * 0.95, 14);
  fillBelow(canvas, shore, NIGHT.land);
  times(22, () => pine(canvas, pick(shore), between(70, 210), NIGHT.land));
}

export function balloons(canvas: Canvas): void {
  const { between, pick, whole } = canvas.random;
  const light = pick([...DAYLIGHT, TWILIGHT[2]!]);
  sky(canvas, light, canvas.height * 0.8);
  ranges(canvas, light, canvas.height * 0.86, canvas.height * 1.02, 3);
  const count = whole(3, 5);
  times(count, (index) => {
    const colour = pick(['#e04f3d', '#f2a52f', '#2a8f9c', '#d9487f', '#3d5fc4']);
    const x = canvas.width * (0.5 + (count - 1 - index) * (index % 2 ? 0.1 : -0.1) + between(-0.04, 0.04));
    const scale = 0.3 + 1.2 * (index / (count - 1)) ** 3;
    canvas.transformed(`translate(${x} ${canvas.height * between(0.25, 0.55)}) scale(${scale})`, () => {
      canvas.line('M-18 120L-11 152M18 120L11 152', '#4a3426', 2);
      canvas.rect(-14, 150, 28, 22, '#6b4527', 4);
      [1, 0.72, 0.42, 0.14].forEach((gore, at) => {
        const cloth = at % 2 ? '#fff3dc' : colour;
        const outline = `M0-110C${140 * gore}-110 ${125 * gore} 30 ${20 * gore} 122H${-20 * gore}C${-125 * gore} 30 ${-140 * gore}-110 0-110`;
        canvas.path(outline, canvas.fade(cloth, mix(cloth, light.land, 0.3)));
      });
    });
  });
}
