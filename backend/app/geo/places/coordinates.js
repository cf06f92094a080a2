const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`;

/** Where map links keep a latitude and a longitude. A marked place comes before the view's centre. */
const IN_LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]m?lat=${DECIMAL}&m?lon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr|to)=(?:ll\\.|loc:)?${DECIMAL}, ?\\+?${DECIMAL}`,
  `(?:@|^geo:|/(?:search|place)/)${DECIMAL}, ?\\+?${DECIMAL}`,
  `#map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = `[-+]?${NUMBER}(?: ${NUMBER}){0,2}`;
const PAIRS = [
  `^(?<firstSide>[NSEW]) (?<first>${ANGLE}) (?:, )?(?<secondSide>[NSEW]) (?<second>${ANGLE})$`,
  `^(?<first>${ANGLE}) (?<firstSide>[NSEW]) (?:, )?(?<second>${ANGLE}) (?<secondSide>[NSEW])$`,
  `^(?<first>${ANGLE}) , (?<second>${ANGLE})$`,
  // With only a space between them, whole numbers are more likely part of an address.
  String.raw`^(?<first>[-+]?\d{1,3}\.\d+) (?<second>[-+]?\d{1,3}\.\d+)$`,
].map((pattern) => new RegExp(pattern));

/** Leaves numbers, compass letters and one kind of separator, with single spaces between. */
function tidy(text) {
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length >= 2;
  return (hasDecimalCommas ? text.replace(/(\d),(\d+)/g, '$1.$2') : text)
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/\b(?:LAT(?:ITUDE)?|LONG?(?:ITUDE)?|LNG)\b[:=]?|[°º˚'′’´"″”()[\]]/g, ' ')
    .replace(/[,;/]/g, ' , ')
    .replace(/[NSEW]/g, ' $& ')
    .replace(/\s+/g, ' ')
    .trim();
}

function toDegrees(angle, side) {
  const [degrees, minutes = 0, seconds = 0] = angle.split(' ').map((part) => Math.abs(part));
  if (minutes >= 60 || seconds >= 60) return NaN;
  const sign = angle.startsWith('-') || side === 'S' || side === 'W' ? -1 : 1;
  return sign * Number((degrees + minutes / 60 + seconds / 3600).toFixed(7));
}

function fromText(text) {
  const tidied = tidy(text);
  const found = PAIRS.map((pair) => pair.exec(tidied)).find(Boolean);
  if (!found) return [];
  const { first, firstSide, second, secondSide } = found.groups;
  const angles = [toDegrees(first, firstSide), toDegrees(second, secondSide)];
  if (!firstSide) return angles;
  const [firstIsLon, secondIsLon] = [firstSide, secondSide].map((side) => 'EW'.includes(side));
  if (firstIsLon === secondIsLon) return [];
  return firstIsLon ? angles.reverse() : angles;
}

function fromLink(text) {
  const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const found = IN_LINKS.map((pattern) => pattern.exec(link)).find(Boolean);
  return found ? found.slice(1).map(Number) : [];
}

/** `{lat, lon}` from pasted coordinates or a map link, or null for anything else. */
export function parseCoordinates(pasted) {
  const text = pasted.trim();
  const [lat, lon] = /^(?:https?|geo):/i.test(text) ? fromLink(text) : fromText(text);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
