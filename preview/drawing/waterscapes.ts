import { mix, times, type Canvas } from './Canvas';
import { ranges } from './landscapes';
import { ANY_LIGHT, birds, fillBelow, NIGHT, pine, ripples, sky, swell, TWILIGHT } from './scenery';

export function lake(canvas: Canvas): void {
  const { between, pick } = canvas.random;
  const light = pick(ANY_LIGHT);
  const waterline = canvas.height * between(0.56, 0.66);
  canvas.reflected(waterline, () => {
    sky(canvas, light, waterline * 0.8);
    ranges(canvas, light, waterline - 130, waterline + 40, 3);
    const grove = canvas.width * pick([0.08, 0.92]);
    times(16, () => pine(canvas, [grove + between(-220, 220), waterline], between(70, 200), light.land));
  });
  canvas.rect(0, waterline, canvas.width, canvas.height, canvas.fade(`${light.haze}55`, light.land));
  ripples(canvas, waterline, canvas.width / 2, canvas.width / 2, `${light.sky[2]}88`);
}

export function sea(canvas: Canvas): void {
  const { between, pick } = canvas.random;
  const light = pick(ANY_LIGHT);
  const horizon = canvas.height * between(0.5, 0.64);
  const sunX = sky(canvas, light, horizon);
  const water = canvas.fade(mix(light.sky[1], light.sky[0], 0.5), mix(light.sky[0], light.land, 0.6));
  canvas.rect(0, horizon, canvas.width, canvas.height - horizon, water);
  ripples(canvas, horizon, canvas.width / 2, canvas.width, light.sky[1]);
  ripples(canvas, horizon, sunX, 70, light.sun);
  birds(canvas, horizon, light.land);
  const boatX = sunX + (sunX > canvas.width / 2 ? -260 : 260);
  canvas.transformed(`translate(${boatX} ${horizon + between(40, 110)}) scale(${between(0.8, 1.5)})`, () => {
    canvas.path('M0-150Q30-70 58-12H0ZM-7-128Q-40-60-48-12H-7Z', canvas.fade(light.sun, light.haze));
    canvas.path('M-58-5H66L46 14H-42Z', light.land);
  });
}

export function beach(canvas: Canvas): void {
  const { between, pick, whole } = canvas.random;
  const shore = swell(canvas, canvas.height * between(0.5, 0.62), between(30, 70));
  const shifted = (by: number): [number, number][] => shore.map(([x, y]) => [x, y + by + between(-4, 4)]);
  canvas.rect(
    0,
    0,
    canvas.width,
    canvas.height,
    canvas.fade(pick(['#05507a', '#086b78']), '#1fb0bd', '#b5ecd9', '#b5ecd9'),
  );
  times(3, (wave) =>
    canvas.line(`M${shifted(-60 - wave * 85).join('L')}`, `#ffffff${['77', '3a', '1c'][wave]}`, 9),
  );
  fillBelow(canvas, shifted(0), '#fbfdf8');
  fillBelow(canvas, shifted(30), canvas.fade('#d4b98c', '#f2dfba', '#f7e9cc'));
  const count = whole(2, 4);
  times(count, (index) => {
    const [x, y] = [(canvas.width * (index + between(0.3, 0.7))) / count, canvas.height * between(0.8, 0.9)];
    const colour = pick(['#e8543f', '#f2b134', '#2a7fb8', '#e87a9c']);
    canvas.disc(x + 24, y + 16, 54, '#8a6f45', 0.3);
    times(8, (panel) =>
      canvas.transformed(`translate(${x} ${y}) rotate(${panel * 45 + x})`, () =>
        canvas.path('M0 0L56-23V23Z', panel % 2 ? '#fffaf0' : colour),
      ),
    );
  });
}

export function city(canvas: Canvas): void {
  const { between, chance, pick } = canvas.random;
  const light = pick([...TWILIGHT, NIGHT]);
  const waterline = canvas.height * 0.74;

  function tower(x: number, width: number, height: number, layer: number): void {
    const colour = mix(light.haze, light.land, 0.3 + layer * 0.33);
    const top = waterline - height;
    canvas.rect(x, top, width, height, colour);
    if (chance(0.2)) canvas.path(`M${x + width / 2} ${top - 70}l7 71h-14Z`, colour);
    for (let y = top + 14; layer > 0 && y < waterline - 14; y += 22) {
      for (let left = x + 8; left < x + width - 12; left += 16) {
        if (chance(0.3)) canvas.rect(left, y, 7, 11, '#ffd98a', 0, between(0.4, 1));
      }
    }
  }

  canvas.reflected(waterline, () => {
    sky(canvas, light, waterline * 0.85);
    times(3, (layer) => {
      for (let x = -20, width = 0; x < canvas.width; x += width + between(0, 14)) {
        width = between(50, 110);
        tower(x, width, between(90, 430 - layer * 80), layer);
      }
    });
  });
  canvas.rect(
    0,
    waterline,
    canvas.width,
    canvas.height - waterline,
    canvas.fade(`${light.sky[0]}99`, `${light.land}dd`),
  );
  ripples(canvas, waterline, canvas.width / 2, canvas.width / 2, '#ffd98a');
}
