import { mix, times, type Canvas } from './Canvas';

function blurredGround(canvas: Canvas, top: string, bottom: string, sparkle: string): void {
  const { between } = canvas.random;
  canvas.rect(0, 0, canvas.width, canvas.height, canvas.fade(top, bottom));
  times(26, () =>
    canvas.glow(
      between(0, canvas.width),
      between(0, canvas.height),
      between(70, 260),
      sparkle,
      between(0.15, 0.5),
    ),
  );
}

function flower(canvas: Canvas, x: number, y: number, size: number, petals: number, colour: string): void {
  const { between } = canvas.random;
  const girth = Math.min(48, 330 / petals);
  const petal = canvas.fade(mix(colour, '#ffffff', 0.45), colour, mix(colour, '#5c1f2e', 0.35));
  canvas.transformed(
    `translate(${x} ${y}) rotate(${between(-25, 25)}) scale(${size / 100} ${size / 112})`,
    () => {
      times(petals * 2, (index) => {
        const isInner = index >= petals;
        const angle = ((index + (isInner ? 0.5 : 0)) * 360) / petals + between(-3, 3);
        canvas.transformed(`rotate(${angle}) scale(${isInner ? 0.82 : 1})`, () =>
          canvas.path(`M0 0C${-girth}-40 ${-girth}-96 0-100C${girth}-96 ${girth}-40 0 0`, petal),
        );
      });
      canvas.disc(0, 0, 19, canvas.fade('#f7c83d', '#b8701c'));
      times(40, (seed) => {
        const reach = 2.7 * Math.sqrt(seed);
        canvas.disc(reach * Math.cos(seed * 2.4), reach * Math.sin(seed * 2.4), 1.2, '#7a4512', 0.6);
      });
    },
  );
}

export function flowers(canvas: Canvas): void {
  const { between, pick, whole } = canvas.random;
  const colour = pick(['#f2789f', '#fdf6ec', '#f7bd2f', '#f0643c', '#a584e8']);
  const petals = pick([7, 11, 15]);
  blurredGround(canvas, pick(['#8fb86b', '#a5cfd9', '#3f6b4a']), '#16351f', '#eef5b8');
  times(7, () => canvas.glow(between(0, canvas.width), canvas.height * between(0.3, 1), 150, colour, 0.7));
  const count = whole(3, 6);
  times(count, (index) => {
    const isMain = index === count - 1;
    const x = canvas.width * (isMain ? between(0.4, 0.6) : (index + between(0.2, 0.8)) / (count - 1));
    const y = canvas.height * (isMain ? between(0.42, 0.55) : between(0.2, 0.85));
    canvas.line(
      `M${x} ${y}Q${x + between(-70, 70)} ${y + 300} ${x + between(-90, 90)} ${canvas.height + 20}`,
      '#4c7d38',
      isMain ? 15 : 8,
    );
    flower(canvas, x, y, isMain ? between(230, 290) : between(90, 150), petals, colour);
  });
}

const FOLIAGE = [
  { ground: ['#f5d9a0', '#a85a24'], leaves: ['#d9451f', '#f08a24', '#f5bd38', '#a82a1c'] },
  { ground: ['#1c4a3a', '#081f1a'], leaves: ['#2f8f5b', '#63b86b', '#1f6b52', '#a3cf6b'] },
  { ground: ['#8fc4ea', '#e3f0f2'], leaves: ['#f5c02f', '#f7d95c', '#e89a24', '#c9cf4f'] },
] as const;

export function branches(canvas: Canvas): void {
  const { between, pick } = canvas.random;
  const { ground, leaves } = pick(FOLIAGE);
  blurredGround(canvas, ground[0], ground[1], leaves[1]);
  times(5, (branch) => {
    const root = `translate(${(canvas.width * branch) / 4} ${branch % 2 ? canvas.height + 30 : -30})`;
    const turn = (branch % 2 ? 0 : 180) + (branch - 2) * (branch % 2 ? -14 : 16) + between(-12, 12);
    canvas.transformed(
      `${root} rotate(${turn}) scale(${(canvas.height / 1000) * between(0.8, 1.15)})`,
      () => {
        canvas.line('M0 0V-560', '#4a3320', 6);
        times(11, (leaf) => {
          const colour = pick<string>(leaves);
          const angle = leaf === 10 ? 0 : (leaf % 2 ? 52 : -52) + between(-12, 12);
          canvas.transformed(
            `translate(0 ${-60 - leaf * 50}) rotate(${angle}) scale(${1.15 - leaf * 0.035})`,
            () => {
              canvas.path(
                'M0 0C-62-50-48-130 0-190C48-130 62-50 0 0',
                canvas.fade(mix(colour, '#fff7cc', 0.25), colour),
              );
              canvas.path('M0 0V-190C48-130 62-50 0 0', '#000000', 0.12);
            },
          );
        });
      },
    );
  });
}
