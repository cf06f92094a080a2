/** The position at `x` and `y` on a Web Mercator world that is `worldSize` wide and high. */
export function toDegrees(x, y, worldSize) {
  const lat = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldSize)));
  return { lat: (lat * 180) / Math.PI, lon: (x / worldSize) * 360 - 180 };
}

/** A tile's box, wider on each side by `margin` of a tile. */
export function tileBox({ z, x, y }, margin) {
  const southWest = toDegrees(x - margin, y + 1 + margin, 2 ** z);
  const northEast = toDegrees(x + 1 + margin, y - margin, 2 ** z);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}
