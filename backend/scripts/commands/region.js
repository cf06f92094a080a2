import { loadRegion } from '../regionCommand.js';

export const run = ({ dataDir }, source, { name }) => loadRegion({ dataDir, source, name });
