/** How wide and how strong a line is drawn, and what it lies above, on either twin of the map. */
export function lineLook({ muted, selected }) {
  if (selected) return { width: 7, opacity: 1, rank: 3 };
  return muted ? { width: 4, opacity: 0.45, rank: 1 } : { width: 5, opacity: 1, rank: 2 };
}
