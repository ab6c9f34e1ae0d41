import type { Point } from './distance';

export type CoordinatesProblem =
  | 'unreadable'
  /** Not in the United States, most often for want of the minus sign. */
  | 'outOfRange'
  /** Longitude came first. */
  | 'swapped'
  /** Only the map's own site can expand it. */
  | 'shortLink';

export type ParsedCoordinates =
  { ok: true; point: Point } | { ok: false; reason: CoordinatesProblem };

/** Generous boxes round the states and territories. */
const REGIONS = [
  { south: 24, north: 50, west: -125.5, east: -66 },
  { south: 51, north: 72, west: -180, east: -129 }, // Alaska
  { south: 51, north: 54, west: 172, east: 180 }, // Western Aleutians
  { south: 18, north: 29, west: -179, east: -154 }, // Hawaii
  { south: 17, north: 19, west: -68.5, east: -64 }, // Caribbean
  { south: 13, north: 21, west: 144, east: 147 }, // Marianas
  { south: -15, north: -11, west: -172, east: -168 }, // American Samoa
];

export const isInUnitedStates = ({ lat, lon }: Point) =>
  REGIONS.some(
    ({ south, north, west, east }) =>
      lat >= south && lat <= north && lon >= west && lon <= east
  );

const MAX_LENGTH = 4000;
const LINK = /(?:https?:\/\/|geo:|maps:|\b[a-z]+\.[a-z.]{2,}\/)\S*/i;
const SHORT_LINK =
  /\b(?:goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?\/p)\//i;
const LABEL = /\b(?:lat(?:itude)?|l(?:ng|on|ong|ongitude))\b/g;
const TOKEN = /[+-]?\d+(?:\.\d+)?|[nsew]/g;
const PUNCTUATION = /^[\s,;:=/|()[\]{}<>°º˚'"′″‘’“”]*$/;

/** Degrees from one to three numbers, of which only the last has a fraction. */
function toDegrees(numbers: string[]) {
  const [degrees = NaN, minutes = 0, seconds = 0] = numbers.map((part) =>
    Math.abs(Number(part))
  );
  const wellFormed =
    /^[+-]?(\d+ ){0,2}[\d.]+$/.test(numbers.join(' ')) &&
    minutes < 60 &&
    seconds < 60;
  const sign = numbers[0]?.startsWith('-') ? -1 : 1;
  // Six places are 11 cm, and a division would leave fifteen.
  const sum = Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
  return wellFormed ? sign * (numbers.length > 1 ? sum : degrees) : NaN;
}

/** Two angles, each with a compass letter before it or each with one after. */
function readLettered(tokens: string[]): Point {
  const spaced = tokens.join(' ');
  const angles = /^[nsew]/.test(spaced)
    ? spaced.split(/ (?=[nsew])/)
    : spaced.replace(/([nsew]) /g, '$1|').split('|');
  const read = (positive: string, negative: string) => {
    const angle = angles.find(
      (text) => text.includes(positive) || text.includes(negative)
    );
    if (!angle || angles.length !== 2) return NaN;
    const degrees = toDegrees(
      angle
        .replace(/[nsew]/, '')
        .trim()
        .split(' ')
    );
    if (angle.includes(negative)) return -Math.abs(degrees);
    return degrees < 0 ? NaN : degrees;
  };
  return { lat: read('n', 's'), lon: read('e', 'w') };
}

function readPair(typed: string): Point | null {
  const labelled = typed
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\b(north|south|east|west)\b/g, (word) => word.charAt(0));
  let text = labelled.replace(LABEL, ' ');
  if (!text.includes('.') && text.match(/\d,\d/g)?.length === 2) {
    text = text.replace(/(\d),(\d)/g, '$1.$2');
  }
  const tokens = text.match(TOKEN) ?? [];
  if (!PUNCTUATION.test(text.replace(TOKEN, ''))) return null;

  const half = tokens.length / 2;
  const halves = [tokens.slice(0, half), tokens.slice(half)].map(toDegrees);
  if (/^\W*l[no]/.test(labelled)) halves.reverse();
  const [lat = NaN, lon = NaN] = Number.isInteger(half) ? halves : [];
  const point = /[nsew]/.test(text) ? readLettered(tokens) : { lat, lon };
  return Number.isNaN(point.lat + point.lon) ? null : point;
}

function unescapeLink(link: string) {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    return link;
  }
}

/** Where links keep coordinates: the place itself first, the map's centre last. */
const LINK_PLACES = [
  /.*!3d([-\d.]+)!4d([-\d.]+)/,
  /[?&](?:coordinate|q|query|destination|daddr)=(?:loc:)?([^&(#]+)/,
  /\/maps\/(?:place|search)\/([^/?]+)/,
  /^geo:([-\d.]+), ?([-\d.]+)/i,
  /[?&]ll=([^&#]+)/,
  // The centre of a route or of a list of results is no place at all.
  /\/maps\/(?:place\/[^/]*\/)?@([-\d.]+),([-\d.]+)/,
];

function readLink(link: string) {
  const text = unescapeLink(link);
  return LINK_PLACES.map((place) =>
    readPair(place.exec(text)?.slice(1).join(', ') ?? '')
  ).find((point) => point && (point.lat !== 0 || point.lon !== 0));
}

/** Reads a position as map apps give it: decimal, in minutes, or as a link. */
export function parseCoordinates(text: string): ParsedCoordinates {
  if (text.length > MAX_LENGTH) return { ok: false, reason: 'unreadable' };
  if (SHORT_LINK.test(text)) return { ok: false, reason: 'shortLink' };
  const link = LINK.exec(text)?.[0];
  const point = link ? readLink(link) : readPair(text);
  if (!point) return { ok: false, reason: 'unreadable' };
  if (isInUnitedStates(point)) return { ok: true, point };
  const swapped = isInUnitedStates({ lat: point.lon, lon: point.lat });
  return { ok: false, reason: swapped ? 'swapped' : 'outOfRange' };
}
