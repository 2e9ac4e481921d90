import { readFileSync } from 'node:fs';
import sharp from 'sharp';

export const MARK_SVG = readFileSync('assets/brand/mark.svg', 'utf8');
export const MARK_VIEWBOX_SIZE = 96;
export const MARK_COLOR = '#62C268';

// At this resolution, Pango draws one pixel per point.
const BASE_DPI = 72;

export interface Label {
  text: string;
  weight: 'Regular' | 'Medium' | 'Bold';
  size: number;
  color: string;
  /** The left edge, or the centre when `isCentered`. */
  x: number;
  /** The top of the tallest glyph. */
  y: number;
  isCentered?: boolean;
}

/** All lengths are in points. */
export interface Drawing {
  width: number;
  height: number;
  svgElements: string[];
  labels?: Label[];
}

export function createMarkElement(
  x: number,
  y: number,
  size: number,
  color = MARK_COLOR,
): string {
  return MARK_SVG.replace(MARK_COLOR, color).replace(
    '<svg',
    `<svg x="${x}" y="${y}" width="${size}" height="${size}"`,
  );
}

async function renderLabel(label: Label, scale: number) {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${label.color}">${label.text}</span>`,
      font: `Noto Sans ${label.weight} ${label.size}`,
      fontfile: `assets/fonts/NotoSans-${label.weight}.ttf`,
      dpi: BASE_DPI * scale,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const left = label.x * scale - (label.isCentered ? info.width / 2 : 0);
  return { input: data, left: Math.round(left), top: label.y * scale };
}

export async function renderDrawing(drawing: Drawing, scale: number) {
  const { width, height, svgElements, labels = [] } = drawing;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${svgElements.join('')}</svg>`;
  const overlays = [];
  for (const label of labels) {
    overlays.push(await renderLabel(label, scale));
  }
  return sharp(Buffer.from(svg)).composite(overlays);
}
