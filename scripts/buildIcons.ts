import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PALETTES } from '../src/theme/palette';

// Renders every PNG in assets/ from the SVG files in assets/source/.

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const BRAND_COLOR = PALETTES.light.tones.brand.color;
const SQUARE_BACKGROUND = `<rect width="100" height="100" fill="${BRAND_COLOR}"/>`;
const ROUNDED_BACKGROUND = `<rect width="100" height="100" rx="22" fill="${BRAND_COLOR}"/>`;
/** Keeps the mark's corners inside the 66 dp circle that every launcher mask leaves visible. */
const ADAPTIVE_MARK_PERCENT = 42;

function readSource(fileName: string): string {
  return readFileSync(path.join(ASSETS_DIRECTORY, 'source', fileName), 'utf8');
}

/** Returns a square SVG with `mark` centred on `background`, at `markPercent` of its width. */
function composeIcon(mark: string, markPercent: number, background = ''): string {
  const margin = (100 - markPercent) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${background}
    <g transform="translate(${margin} ${margin}) scale(${markPercent / 100})">${mark}</g>
  </svg>`;
}

function writePng(fileName: string, width: number, svg: string): void {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(path.join(ASSETS_DIRECTORY, fileName), image.asPng());
}

const colorMark = readSource('mark.svg');
const monochromeMark = readSource('mark-monochrome.svg');
const roundedIcon = composeIcon(colorMark, 66, ROUNDED_BACKGROUND);

writePng('icon.png', 1024, composeIcon(colorMark, 66, SQUARE_BACKGROUND));
writePng('mark.png', 216, roundedIcon);
writePng('splash-icon.png', 1024, roundedIcon);
writePng('favicon.png', 48, composeIcon(colorMark, 80, ROUNDED_BACKGROUND));
writePng('adaptive-icon.png', 1024, composeIcon(colorMark, ADAPTIVE_MARK_PERCENT));
writePng('monochrome-icon.png', 1024, composeIcon(monochromeMark, ADAPTIVE_MARK_PERCENT));
writePng('notification-icon.png', 96, composeIcon(monochromeMark, 84));
writePng('widget-friends.png', 840, readSource('widget-friends.svg'));
writePng('widget-now-and-next.png', 600, readSource('widget-now-and-next.svg'));
