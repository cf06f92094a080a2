import { cellsAround, LONGEST_INDEXED_PREFIX, MARK, wholeNameTerm } from './terms.js';
import { slipsOf } from './words.js';

const PER_SCOPE = 25;
const MOST_COMPLETIONS = 30;
/** Shorter words, and their slips, begin so many others that only whole words are tried. */
const SHORTEST_SLIPPED_PREFIX = 6;
const MOST_LETTERS = 40;
const LAST_CHARACTER = '\u{10ffff}';

/** Latin, Greek, Cyrillic and most other alphabets each lie in a block of 256 code points. */
const scriptOf = (text) => text.codePointAt(0) >> 8;

const anyOf = (expressions) => `(${expressions.join(' OR ')})`;
const quoted = (term) => `"${term}"`;

/**
 * Finds the few dozen places that are worth ranking. Each query stops at its first matches, which
 * are the most important, and is asked again in widening squares around the searcher.
 */
export function openCandidates(db) {
  const alphabet = db.prepare('SELECT letter FROM alphabet ORDER BY rowid').pluck().all();
  const matching = db
    .prepare(`SELECT rowid FROM place_terms WHERE place_terms MATCH ? LIMIT ${PER_SCOPE}`)
    .pluck();
  const placesById = db.prepare(
    'SELECT places.* FROM json_each(?) AS ids JOIN places ON places.id = ids.value',
  );
  const knownTerms = db
    .prepare(
      `SELECT term FROM json_each(@starts) AS start
       CROSS JOIN vocabulary ON term BETWEEN start.value AND start.value || @ending
       ORDER BY term = start.value DESC, uses DESC LIMIT ${MOST_COMPLETIONS}`,
    )
    .pluck();

  const known = (starts, ending) => knownTerms.all({ starts: JSON.stringify(starts), ending });

  /** The index terms of one mark that a typed word may stand for. */
  function alternatives(mark, { word, longForms, corrections }) {
    // Beyond the indexed prefixes, FTS5 would read every match before it gave the first.
    const completions =
      word.length > LONGEST_INDEXED_PREFIX
        ? [mark + word, ...known([mark + word], LAST_CHARACTER)].map(quoted)
        : [`${quoted(mark + word)}*`];
    return [...completions, ...[...longForms, ...corrections].map((other) => quoted(mark + other))];
  }

  /** Every word is in the name or the locality, and at least one in the name. */
  function wordsExpression(typed) {
    const inName = typed.map((word) => alternatives(MARK.name, word));
    if (typed.length === 1) return anyOf(inName[0]);
    const anywhere = typed.map((word, at) => [...inName[at], ...alternatives(MARK.locality, word)]);
    return [...anywhere, inName.flat()].map(anyOf).join(' AND ');
  }

  function idsMatching(expression, near) {
    const best = matching.all(expression);
    if (best.length < PER_SCOPE || !near) return best;
    const ids = [...best];
    for (const cells of cellsAround(near).reverse()) {
      const inCells = matching.all(`${anyOf(cells.map(quoted))} AND ${expression}`);
      ids.push(...inCells);
      if (inCells.length < PER_SCOPE) break;
    }
    return ids;
  }

  return {
    /** The words in the region's names that are one slip from `word`, or from their beginning. */
    correctionsOf(word) {
      const letters = alphabet.filter((letter) => scriptOf(letter) === scriptOf(word));
      const starts = slipsOf(word, letters.slice(0, MOST_LETTERS)).map((slip) => MARK.name + slip);
      const ending = word.length >= SHORTEST_SLIPPED_PREFIX ? LAST_CHARACTER : '';
      return known(starts, ending).map((term) => term.slice(1));
    },

    /** `typed` is `[{word, longForms, corrections}]`. A whole name matches by itself. */
    find(typed, wholeNames, near) {
      const whole = anyOf(wholeNames.map(wholeNameTerm).map(quoted));
      // One letter begins too much to narrow anything down. Ranking still checks it.
      const telling = typed.filter(({ word }) => word.length > 1);
      const expressions = telling.length > 0 ? [whole, wordsExpression(telling)] : [whole];
      const ids = new Set(expressions.flatMap((expression) => idsMatching(expression, near)));
      return placesById.all(JSON.stringify([...ids]));
    },
  };
}
