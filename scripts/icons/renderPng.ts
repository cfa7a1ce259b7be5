import sharp, { type Sharp } from 'sharp';
import type { AppMark, Gradient } from './parseAppMark';

function renderSvg(mark: AppMark, pixelSize: number, background: string, color: string): Sharp {
  const paths = mark.paths.map((path) => `<path fill="${color}" d="${path}"/>`).join('');
  const viewBox = `0 0 ${mark.viewBoxSize} ${mark.viewBoxSize}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"
    width="${pixelSize}" height="${pixelSize}">${background}${paths}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9, adaptiveFiltering: true });
}

/** The white mark on a square filled with `gradient`. */
export function renderIcon(mark: AppMark, gradient: Gradient, pixelSize: number): Sharp {
  const background = `<linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>`;
  return renderSvg(mark, pixelSize, background, '#FFFFFF');
}

/** The mark in `color` on a transparent square. */
export function renderMark(mark: AppMark, color: string, pixelSize: number): Sharp {
  return renderSvg(mark, pixelSize, '', color);
}
