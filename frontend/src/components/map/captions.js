import { toScreen } from './viewport.js';

export const CAPTION_WIDTH = 150;

const DISC_RADIUS = 15;
const CAPTION_HEIGHT = 22;
const LETTER_WIDTH = 7.5;
const CROWD = 12;

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const discBox = ({ x, y }) => ({
  left: x - DISC_RADIUS,
  right: x + DISC_RADIUS,
  top: y - DISC_RADIUS,
  bottom: y + DISC_RADIUS,
});

function captionBox({ x, y }, { caption, detail }) {
  const half = Math.min(CAPTION_WIDTH, caption.length * LETTER_WIDTH + 16) / 2;
  const top = y + DISC_RADIUS + 2;
  return { left: x - half, right: x + half, top, bottom: top + CAPTION_HEIGHT * (detail ? 2 : 1) };
}

const isPerson = ({ kind }) => kind === 'person';

/**
 * The ids of the markers whose caption is shown. Warnings and the selected marker always have
 * theirs, and so have people unless there is a crowd. Any other shows where it covers nothing.
 */
export function captionedIds(markers, bounds, size) {
  const measured = bounds && size;
  const screen = measured && { left: 0, top: 0, right: size.width, bottom: size.height };
  const visible = markers
    .map((marker) => ({ marker, at: measured && toScreen(marker, bounds, size) }))
    .filter(({ at }) => !at || overlap(discBox(at), screen));
  const crowded = visible.filter(({ marker }) => isPerson(marker)).length > CROWD;
  const insists = (marker) =>
    Boolean(marker.selected) || marker.kind === 'warning' || (isPerson(marker) && !crowded);

  const ids = new Set(
    visible.filter(({ marker }) => insists(marker)).map(({ marker }) => marker.id),
  );
  if (!measured) return ids;

  const claim = ({ marker }) => 2 * ids.has(marker.id) + isPerson(marker);
  const taken = visible.map(({ at }) => discBox(at));
  const waiting = visible
    .filter(({ marker }) => marker.caption)
    .sort((a, b) => claim(b) - claim(a));
  for (const { marker, at } of waiting) {
    const box = captionBox(at, marker);
    if (!ids.has(marker.id) && taken.some((other) => overlap(box, other))) continue;
    ids.add(marker.id);
    taken.push(box);
  }
  return ids;
}
