const NODES_PER_BLOCK = 128;

const toBytes = (numbers) => Buffer.from(Float64Array.from(numbers).buffer);
const toNumbers = (bytes) => new Float64Array(new Uint8Array(bytes).buffer);

/**
 * Keeps node positions and the nodes of ways in a scratch database, so that the memory of an import
 * does not grow with their number. Nodes come by rising id, and all before the first look-up.
 */
export function openGeometryStore(db) {
  db.exec(`CREATE TABLE node_blocks (first_id INTEGER PRIMARY KEY, nodes BLOB);
           CREATE TABLE ways (id INTEGER PRIMARY KEY, refs BLOB)`);
  const insertBlock = db.prepare('INSERT INTO node_blocks VALUES (?, ?)');
  const insertWay = db.prepare('INSERT INTO ways VALUES (?, ?)');
  const selectWay = db.prepare('SELECT refs FROM ways WHERE id = ?').pluck();
  const selectBlock = db
    .prepare('SELECT nodes FROM node_blocks WHERE first_id <= ? ORDER BY first_id DESC LIMIT 1')
    .pluck();
  /** Triples of id, longitude and latitude: the block being filled, and the one last read. */
  let filling = [];
  let block = [];

  function flush() {
    if (filling.length > 0) insertBlock.run(filling[0], toBytes(filling));
    filling = [];
  }

  function positionOf(id) {
    if (!(block[0] <= id && id <= block.at(-3))) block = toNumbers(selectBlock.get(id) ?? []);
    for (let at = 0; at < block.length; at += 3) {
      if (block[at] === id) return [block[at + 1], block[at + 2]];
    }
    return null;
  }

  /** `[lon, lat]` pairs, less the nodes that lie beyond the extract's edge. */
  function lineOf(refs) {
    flush();
    return Array.from(refs, positionOf).filter(Boolean);
  }

  return {
    addNode({ id, lon, lat }) {
      if (filling.push(id, lon, lat) === NODES_PER_BLOCK * 3) flush();
    },
    addWay: ({ id, refs }) => insertWay.run(id, toBytes(refs)),
    lineOf,
    lineOfWay: (id) => lineOf(toNumbers(selectWay.get(id) ?? [])),
  };
}
