import { join } from 'node:path';
import sharp from 'sharp';
import { PHONE_PROJECT_DIRECTORY } from '../expo-cli';

const LIGHT_COLORS = ['#B93C1A', '#5B4BD6', '#0A744E'];
const DARK_COLORS = ['#FF8A65', '#B0A6FF', '#4FD6A0'];
/** Android uses only the alpha channel of themed and notification icons. */
const MASK_COLORS = ['#FFFFFF', '#FFFFFF', '#FFFFFF'];

interface RingImage {
  sizePixels: number;
  /** The ring's diameter as a fraction of the image. */
  ringScale: number;
  arcColors: string[];
  backgroundColor?: string;
}

const IMAGES: Record<string, RingImage> = {
  icon: { sizePixels: 1024, ringScale: 0.66, arcColors: DARK_COLORS, backgroundColor: '#17211C' },
  // A launcher may crop everything outside the central 61% of an adaptive icon.
  'adaptive-icon': { sizePixels: 1024, ringScale: 0.46, arcColors: DARK_COLORS },
  'monochrome-icon': { sizePixels: 1024, ringScale: 0.46, arcColors: MASK_COLORS },
  'notification-icon': { sizePixels: 96, ringScale: 0.9, arcColors: MASK_COLORS },
  'splash-light': { sizePixels: 1024, ringScale: 1, arcColors: LIGHT_COLORS },
  'splash-dark': { sizePixels: 1024, ringScale: 1, arcColors: DARK_COLORS },
};

function renderSvg({ sizePixels, ringScale, arcColors }: RingImage): string {
  const arcs = arcColors.map(
    (color, index) =>
      `<path d="M 11.3 -39.41 A 41 41 0 0 1 39.78 9.92" stroke="${color}" transform="rotate(${index * 120})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="-50 -50 100 100">
    <g transform="scale(${ringScale})" fill="none" stroke-width="15" stroke-linecap="round">${arcs.join('')}</g>
  </svg>`;
}

for (const [name, image] of Object.entries(IMAGES)) {
  await sharp(Buffer.from(renderSvg(image)))
    .flatten(image.backgroundColor !== undefined && { background: image.backgroundColor })
    .toFile(join(PHONE_PROJECT_DIRECTORY, 'assets', `${name}.png`));
}
