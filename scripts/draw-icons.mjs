// Redraws the app's icons: a map pin with a door in it. The PNGs are committed.
import sharp from 'sharp';

import { fromRoot } from './lib/run.mjs';

const FOREST = '#064E3B';
const LIME = '#A7E203';

// On a grid of 100, centred on 0,0.
const PIN = 'M0 49C-4 49-38 20-38-11A38 38 0 0 1 38-11C38 20 4 49 0 49Z';
const DOOR =
  'M-13.5 11V-27Q-13.5-31-9.5-31H9.5Q13.5-31 13.5-27V11H19A2 2 0 0 1 19 15H-19A2 2 0 0 1-19 11Z';
const KNOB = 'M3.4-8a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0Z';

const mark = (scale) =>
  `<path d="${PIN}${DOOR}${KNOB}" fill="${LIME}" fill-rule="evenodd" transform="scale(${scale})"/>`;
const ground = (radius = 0) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${FOREST}"/>`;

const PICTURES = [
  // The App Store refuses an icon with an alpha channel.
  { file: 'assets/icon.png', art: ground() + mark(0.68), isOpaque: true },
  // Android may crop all but the middle 61%.
  { file: 'assets/adaptiveIcon.png', art: mark(0.46) },
  { file: 'assets/splash.png', art: mark(0.9) },
  { file: 'assets/favicon.png', art: ground(22) + mark(0.8), size: 96 },
  { file: 'public/icon.png', art: ground() + mark(0.62), size: 512 },
];

for (const { file, art, size = 1024, isOpaque } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${art}</svg>`;
  const picture = sharp(Buffer.from(svg));
  await (isOpaque ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(fromRoot('mobile', file));
}
