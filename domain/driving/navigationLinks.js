const coordinates = ({ lat, lon }) => `${Number(lat.toFixed(6))},${Number(lon.toFixed(6))}`;

const link = (address, parameters) =>
  `${address}?${Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([key, value]) => `${key}=${encodeURIComponent(value)}`)
    .join('&')}`;

const googleLink = ({ from, via, to }, { avoidMotorways, avoidTolls, avoidFerries }) =>
  link('https://www.google.com/maps/dir/', {
    api: 1,
    origin: coordinates(from),
    destination: coordinates(to),
    waypoints: via.map(coordinates).join('|'),
    travelmode: 'driving',
    avoid: [avoidMotorways && 'highways', avoidTolls && 'tolls', avoidFerries && 'ferries']
      .filter(Boolean)
      .join(','),
  });

const appleLink = ({ from, to }) =>
  link('https://maps.apple.com/', {
    saddr: coordinates(from),
    daddr: coordinates(to),
    dirflg: 'd',
  });

const wazeLink = ({ to }) => link('https://waze.com/ul', { ll: coordinates(to), navigate: 'yes' });

// Each of these apps ignores waypoints past its limit without a word.
const APPS = {
  google: { waypointsPerLink: 9, toLink: googleLink },
  googleInPhoneBrowser: { waypointsPerLink: 3, toLink: googleLink },
  apple: { waypointsPerLink: 0, toLink: appleLink },
  waze: { waypointsPerLink: 0, toLink: wazeLink },
};

/**
 * The links that lead a navigation app through every one of `points`, as
 * `[{from, via, to, url}]`. Each part starts where the one before it ends, and the parts are
 * of about the same size.
 */
export function navigationParts(points, app, roadOptions = {}) {
  const { waypointsPerLink, toLink } = APPS[app];
  const hops = points.length - 1;
  const count = Math.ceil(hops / (waypointsPerLink + 1));
  const boundary = (number) => Math.ceil((number * hops) / count);

  return Array.from({ length: count }, (_, number) => {
    const [from, ...rest] = points.slice(boundary(number), boundary(number + 1) + 1);
    const part = { from, via: rest.slice(0, -1), to: rest.at(-1) };
    return { ...part, url: toLink(part, roadOptions) };
  });
}
