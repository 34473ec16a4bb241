import { mix, times, type Canvas } from './Canvas';

interface Look {
  card: string;
  ink: string;
  accent: string;
}

// Bars stand for text, because the machine may have no fonts.
function textLines(canvas: Canvas, x: number, y: number, width: number, colour: string): void {
  canvas.rect(x, y, width, 26, colour, 13, 0.85);
  canvas.rect(x, y + 50, width * canvas.random.between(0.4, 0.8), 26, colour, 13, 0.45);
}

function chat(canvas: Canvas, { card, ink, accent }: Look): void {
  for (let y = 300; y < canvas.height - 300; y += 200) {
    const [isOwn, width] = [canvas.random.chance(0.5), canvas.random.between(380, 700)];
    const x = isOwn ? canvas.width - 50 - width : 50;
    canvas.rect(x, y, width, 166, isOwn ? accent : card, 52);
    textLines(canvas, x + 44, y + 45, width - 88, isOwn ? '#ffffff' : ink);
  }
}

function chart(canvas: Canvas, { card, ink, accent }: Look): void {
  const step = (canvas.width - 200) / 7;
  const base = canvas.height * 0.6;
  canvas.rect(50, 290, canvas.width - 100, base - 230, card, 48);
  times(7, (day) => {
    const height = (base - 350) * canvas.random.between(0.25, 1);
    canvas.rect(
      115 + day * step,
      base - height,
      step - 30,
      height,
      canvas.fade(accent, mix(accent, card, 0.5)),
      26,
    );
  });
  for (let y = base + 130; y < canvas.height - 200; y += 170) {
    canvas.disc(120, y + 38, 52, accent, 0.7);
    textLines(canvas, 210, y, canvas.random.between(350, 680), ink);
  }
}

function route(canvas: Canvas, { card, accent }: Look): void {
  const { between, pick } = canvas.random;
  for (let y = 270; y < canvas.height; y += 190) {
    for (let x = -60; x < canvas.width; x += 220) {
      canvas.rect(x, y, 196, 166, mix(card, pick([card, card, card, '#63b86b', '#5aa9e6']), 0.45), 18);
    }
  }
  const [start, end] = [canvas.height * between(0.62, 0.7), canvas.height * between(0.3, 0.36)];
  canvas.line(`M148 ${start}V1208H588V1018H808V${end}`, accent, 28);
  canvas.disc(148, start, 44, accent);
  canvas.disc(808, end, 52, '#e8543f');
}

export function screenshot(canvas: Canvas): void {
  const { chance, pick } = canvas.random;
  const [page, card, ink] = chance(0.35)
    ? ['#15181e', '#272c36', '#e6e9f0']
    : ['#e4e9f0', '#ffffff', '#39404d'];
  const accent = pick(['#3478e5', '#1f9d78', '#8659d9', '#e5703a']);
  canvas.rect(0, 0, canvas.width, canvas.height, page);
  pick([chat, chart, route])(canvas, { card, ink, accent });
  canvas.rect(0, 0, canvas.width, 250, card);
  canvas.rect(60, 36, 90, 26, ink, 13);
  canvas.rect(canvas.width - 120, 34, 60, 30, ink, 8);
  canvas.disc(110, 165, 48, accent);
  textLines(canvas, 190, 128, 340, ink);
  canvas.rect(canvas.width / 2 - 140, canvas.height - 40, 280, 12, ink, 6);
}
