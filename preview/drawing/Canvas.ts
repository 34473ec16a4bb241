import type { Random } from '../random';

export type Point = readonly [x: number, y: number];

/** Blends two `#rrggbb` colours: `share` 0 is the first, 1 the second. */
export function mix(from: string, to: string, share: number): string {
  const channel = (at: number): string => {
    const [a, b] = [from, to].map((colour) => parseInt(colour.slice(at, at + 2), 16)) as [number, number];
    return Math.round(a + (b - a) * share)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${channel(1)}${channel(3)}${channel(5)}`;
}

export const times = (count: number, step: (index: number) => void): void => {
  for (let index = 0; index < count; index++) step(index);
};

/** An SVG drawing whose short side is 1,000 units. It uses gradients and no filters, which are slow. */
export class Canvas {
  readonly width: number;
  readonly height: number;
  readonly random: Random;
  private readonly parts: string[] = [];

  constructor(aspect: number, random: Random) {
    this.width = 1000 * Math.max(aspect, 1);
    this.height = 1000 / Math.min(aspect, 1);
    this.random = random;
  }

  /** A top-to-bottom gradient, as a fill. */
  fade(...colours: readonly string[]): string {
    return this.gradient('linearGradient', 'x2="0" y2="1"', colours);
  }

  glow(x: number, y: number, radius: number, colour: string, opacity: number): void {
    this.disc(
      x,
      y,
      radius,
      this.gradient('radialGradient', '', [colour, `${colour}55`, `${colour}00`]),
      opacity,
    );
  }

  rect(x: number, y: number, width: number, height: number, fill: string, radius = 0, opacity = 1): void {
    this.parts.push(
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`,
    );
  }

  disc(x: number, y: number, radius: number, fill: string, opacity = 1): void {
    this.oval(x, y, radius, radius, fill, opacity);
  }

  oval(x: number, y: number, across: number, down: number, fill: string, opacity = 1): void {
    this.parts.push(
      `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}" opacity="${opacity}"/>`,
    );
  }

  path(outline: string, fill: string, opacity = 1): void {
    this.parts.push(`<path d="${outline}" fill="${fill}" opacity="${opacity}"/>`);
  }

  shape(points: readonly Point[], fill: string, opacity = 1): void {
    this.path(`M${points.join('L')}Z`, fill, opacity);
  }

  line(outline: string, colour: string, width: number): void {
    this.parts.push(
      `<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`,
    );
  }

  transformed(transform: string, draw: () => void): void {
    this.parts.push(`<g transform="${transform}">`);
    draw();
    this.parts.push('</g>');
  }

  /** Draws a scene, and again upside down below `waterline`. */
  reflected(waterline: number, draw: () => void): void {
    const id = `r${this.parts.length}`;
    this.parts.push(
      `<clipPath id="${id}c"><rect width="${this.width}" height="${waterline + 1}"/></clipPath>`,
    );
    this.parts.push(`<g id="${id}" clip-path="url(#${id}c)">`);
    draw();
    this.parts.push(`</g><use href="#${id}" transform="translate(0 ${2 * waterline}) scale(1 -1)"/>`);
  }

  toSvg(shortSide: number): string {
    const [width, height] = [this.width, this.height].map((side) => Math.round((side * shortSide) / 1000));
    const frame = `width="${width}" height="${height}" viewBox="0 0 ${this.width} ${this.height}"`;
    return `<svg xmlns="http://www.w3.org/2000/svg" ${frame} preserveAspectRatio="none">${this.parts.join('')}</svg>`;
  }

  private gradient(tag: string, direction: string, colours: readonly string[]): string {
    const id = `g${this.parts.length}`;
    const stops = colours.map(
      (colour, at) => `<stop offset="${at / (colours.length - 1)}" stop-color="${colour}"/>`,
    );
    this.parts.push(`<${tag} id="${id}" ${direction}>${stops.join('')}</${tag}>`);
    return `url(#${id})`;
  }
}
