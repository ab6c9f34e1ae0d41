import { withoutInvisibles } from '../common/invisibles';
import type { Point } from './distance';

export type CoordinatesProblem =
  | 'unreadable'
  /** Not in the United States, most often for want of the minus sign. */
  | 'outOfRange'
  /** Longitude came first. */
  | 'swapped'
  /** Only the map's own site can expand it. */
  | 'shortLink'
  /** The link says what the window showed, which may be far from the place. */
  | 'mapCenter';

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
  /\b(?:goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?\/p|osm\.org\/go|binged\.it)\//i;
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

/** Where the links of Google, Apple, Bing, OpenStreetMap and Waze keep a place. */
const LINK_PLACES = [
  /.*!3d([-\d.]+)!4d([-\d.]+)/,
  /[?&](?:coordinate|q|query|where1|destination|daddr)=(?:loc:)?([^&(#]+)/,
  /\/maps\/(?:place|search)\/([^/?]+)/,
  /\/maps\/dir\/(?:[^/]*\/)+?([^/@]+)\/?(?:$|[@?])/,
  /^geo:([-\d.]+), ?([-\d.]+)/i,
  /[?&](?:sp=point\.|ppois=|rtp=[^&]*~pos\.)([-\d.]+)_([-\d.]+)[^&~]*(?:&|$)/,
  /^(?=.*[?&]mlat=([-\d.]+))(?=.*[?&]mlon=([-\d.]+))/,
  // Apple's `ll` is a pin only if it has a name. Google's never is.
  /^(?:maps:|[^?]*maps\.apple\.)(?=.*[?&](?:q|address|auid)=).*[?&]ll=([^&#]+)/,
  /^[^?]*waze\.com\/.*[?&](?:ll=|to=ll\.)([^&#]+)/,
];

const LINK_CENTER =
  /(?:\/@|!3d|#map=[\d.]+\/|[?&](?:s?ll|center|viewpoint|cp|lat)=)-?\d/;

function readPlace(link: string) {
  return LINK_PLACES.map((place) =>
    readPair(place.exec(link)?.slice(1).join(', ') ?? '')
  ).find((point) => point && (point.lat !== 0 || point.lon !== 0));
}

/** Reads a position as map apps give it: decimal, in minutes, or as a link. */
export function parseCoordinates(typed: string): ParsedCoordinates {
  if (typed.length > MAX_LENGTH) return { ok: false, reason: 'unreadable' };
  const text = withoutInvisibles(typed);
  if (SHORT_LINK.test(text)) return { ok: false, reason: 'shortLink' };
  const link = unescapeLink(LINK.exec(text)?.[0] ?? '');
  const point = link ? readPlace(link) : readPair(text);
  if (!point) {
    const reason = LINK_CENTER.test(link) ? 'mapCenter' : 'unreadable';
    return { ok: false, reason };
  }
  if (isInUnitedStates(point)) return { ok: true, point };
  const swapped = isInUnitedStates({ lat: point.lon, lon: point.lat });
  return { ok: false, reason: swapped ? 'swapped' : 'outOfRange' };
}
