import { KINDS } from './kinds.js';
import { withoutSpaces, wordsOf } from './words.js';

/** The first letter of a term in the full-text index says what the rest is. */
export const MARK = { name: 'n', locality: 'l', wholeName: 'w', cell: 'c' };

/** The index answers a prefix of up to this many letters directly. */
export const LONGEST_INDEXED_PREFIX = 5;

/** Sizes in degrees of the grid cells that a place is filed under: about 2, 16 and 130 km. */
const CELL_SIZES = [0.02, 0.16, 1.28];

const cellTerm = (level, lat, lon) => {
  const step = (degrees) => Math.floor((degrees + 360) / CELL_SIZES[level]);
  return `${MARK.cell}${level}y${step(lat)}x${step(lon)}`;
};

/** From the finest grid to the coarsest, the four cells nearest to a point. */
export const cellsAround = ({ lat, lon }) =>
  CELL_SIZES.map((size, level) =>
    [-size / 2, size / 2].flatMap((north) =>
      [-size / 2, size / 2].map((east) => cellTerm(level, lat + north, lon + east)),
    ),
  );

export const wholeNameTerm = (spelling) => MARK.wholeName + withoutSpaces(spelling);

export const kindWords = (kind) => KINDS[kind].words?.split(' ') ?? [];

/** Everything that a place can be found by. */
export function termsOf({ kind, spellings, locality, lat, lon }) {
  const nameWords = [...spellings.flatMap((spelling) => spelling.split(' ')), ...kindWords(kind)];
  return [
    ...nameWords.map((word) => MARK.name + word),
    ...wordsOf(locality).map((word) => MARK.locality + word),
    ...spellings.map(wholeNameTerm),
    ...CELL_SIZES.map((_, level) => cellTerm(level, lat, lon)),
  ];
}
