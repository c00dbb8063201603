/** SVG markup, back to front. */
export type Drawing = string | false | Drawing[];

export function markup(drawing: Drawing): string {
  return Array.isArray(drawing) ? drawing.map(markup).join('') : drawing || '';
}

export function box(x: number, y: number, w: number, h: number, fill: string, corner = 0): string {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${corner}" fill="${fill}"/>`;
}

export function oval(x: number, y: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function disc(x: number, y: number, radius: number, fill: string): string {
  return oval(x, y, radius, radius, fill);
}

export function ring(x: number, y: number, radius: number, colour: string, width: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
}

export function shape(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

export function line(route: string, colour: string, width = 2): string {
  return `<path d="${route}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function at(x: number, y: number, drawing: Drawing, scale = 1, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${markup(drawing)}</g>`;
}

export function flipped(drawing: Drawing): string {
  return `<g transform="scale(-1 1)">${markup(drawing)}</g>`;
}

/** A right half and its reflection. Halves start at x = -1, so that no seam shows. */
export function mirrored(...half: Drawing[]): Drawing {
  return half.map((part) => [part, flipped(part)]);
}

export function times(count: number, draw: (index: number) => Drawing): Drawing {
  return Array.from({ length: count }, (_, index) => draw(index));
}

/** The graded ground of a picture. */
export function wash([top, bottom]: readonly [string, string], height = 300): Drawing {
  return [
    `<linearGradient id="wash" x2="0" y2="1"><stop stop-color="${top}"/><stop offset=".7" stop-color="${bottom}"/></linearGradient>`,
    box(0, 0, 400, height, 'url(#wash)'),
  ];
}
