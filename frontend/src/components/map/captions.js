import { toScreen } from './viewport.js';

export const CAPTION_WIDTH = 150;

const DISC_RADIUS = 15;
const CAPTION_HEIGHT = 24;
const LETTER_WIDTH = 7.5;

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const discBox = ({ x, y }) => ({
  left: x - DISC_RADIUS,
  right: x + DISC_RADIUS,
  top: y - DISC_RADIUS,
  bottom: y + DISC_RADIUS,
});

function captionBox({ x, y }, text) {
  const half = Math.min(CAPTION_WIDTH, text.length * LETTER_WIDTH + 16) / 2;
  const top = y + DISC_RADIUS + 2;
  return { left: x - half, right: x + half, top, bottom: top + CAPTION_HEIGHT };
}

const alwaysCaptioned = ({ kind, selected }) => selected || kind === 'person' || kind === 'warning';

/**
 * The ids of the markers whose caption is shown: people, warnings and the selected marker always,
 * and any other where its caption covers no marker and no other caption.
 */
export function captionedIds(markers, bounds, size) {
  const ids = new Set(markers.filter(alwaysCaptioned).map((marker) => marker.id));
  if (!bounds || !size) return ids;

  const screen = { left: 0, top: 0, right: size.width, bottom: size.height };
  const visible = markers
    .map((marker) => ({ marker, at: toScreen(marker, bounds, size) }))
    .filter(({ at }) => overlap(discBox(at), screen));
  const taken = visible.map(({ at }) => discBox(at));
  const captioned = visible
    .filter(({ marker }) => marker.caption)
    .sort((a, b) => ids.has(b.marker.id) - ids.has(a.marker.id));

  for (const { marker, at } of captioned) {
    const box = captionBox(at, marker.caption);
    if (!ids.has(marker.id) && taken.some((other) => overlap(box, other))) continue;
    ids.add(marker.id);
    taken.push(box);
  }
  return ids;
}
