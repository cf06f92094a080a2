// Draws every size of the app icon from assets/emblem.svg.
import { join } from 'node:path';
import sharp from 'sharp';

const BLUE = '#1e3e7b';
const inApp = (path) => join(import.meta.dirname, '..', path);

// The drawing keeps the wide margin that Android's round masks need. `crop` takes some of it away.
const emblem = (size, crop = 0) =>
  sharp(inApp('assets/emblem.svg'), { density: 720 })
    .extract({ left: crop, top: crop, width: 2000 - 2 * crop, height: 2000 - 2 * crop })
    .resize(size);

const icon = (size) => emblem(size, 200).flatten({ background: BLUE });

await Promise.all([
  emblem(1024).toFile(inApp('assets/emblem.png')),
  emblem(256, 380).toFile(inApp('assets/logo.png')),
  icon(1024).toFile(inApp('assets/icon.png')),
  icon(512).toFile(inApp('public/icon-512.png')),
  icon(192).toFile(inApp('public/icon-192.png')),
]);
