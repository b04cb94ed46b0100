import type {EmbedPresentation} from '@inkleaf/editor/protocol';
import {fixedColors} from '../../utils/colors';
import {createSvgDataUrl} from '../../utils/createSvgDataUrl';

const WIDTH = 720;
const HEIGHT = 240;

/** A real thumbnail would download the file or contact its site before the user presses it. */
function createPoster(backgroundSvg: string): EmbedPresentation {
  const {header, brandIndigo, onHeader} = fixedColors;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <defs><linearGradient id="gradient" x2="1" y2="1">
      <stop offset="0" stop-color="${header}"/><stop offset="1" stop-color="${brandIndigo}"/>
    </linearGradient></defs>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#gradient)"/>
    <g fill="none" stroke="${onHeader}" stroke-width="3" stroke-linecap="round" opacity="0.22">${backgroundSvg}</g>
    <circle cx="360" cy="120" r="42" fill="${onHeader}"/>
    <path d="M350 104l27 16-27 16z" fill="${header}" stroke="${header}" stroke-width="5" stroke-linejoin="round"/>
  </svg>`;
  return {
    imageUrl: createSvgDataUrl(svg),
    imageWidth: WIDTH,
    imageHeight: HEIGHT,
  };
}

export const VIDEO_POSTER = createPoster(
  '<path d="M48 212h640"/><circle cx="40" cy="212" r="7"/>',
);

export const PROTOTYPE_POSTER = createPoster(`
  <rect x="130" y="32" width="100" height="176" rx="18"/>
  <rect x="146" y="52" width="68" height="52" rx="8"/>
  <rect x="146" y="168" width="68" height="22" rx="11"/>
  <rect x="490" y="32" width="100" height="176" rx="18"/>
  <circle cx="540" cy="82" r="22"/>
  <path d="M148 124h64M148 140h40M508 130h64M508 150h64M508 170h40"/>
  <path d="M246 120h58M418 120h58" stroke-dasharray="2 9"/>`);
