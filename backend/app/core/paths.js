import { join } from 'node:path';

export const PACKAGE_DIR = join(import.meta.dirname, '../../..');

export const sqliteFile = (dataDir) => join(dataDir, 'roadbook.sqlite');

export const mediaDir = (dataDir) => join(dataDir, 'media');
