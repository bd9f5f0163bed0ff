import type { Position } from "@/models/position";

type CoordinatesError = "empty" | "invalid" | "outOfRange" | "linkWithoutPosition";

type ParsedCoordinates =
  { position: Position; error?: undefined } | { position?: undefined; error: CoordinatesError };

const LINK_PATTERN = /https?:\/\/|geo:|goo\.gl|google\.\w+/i;
/** In order of precision: the marked position, the query, and the centre of the view. */
const LINK_POSITION_PATTERNS = [
  /.*!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /(?:[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?|\/(?:place|search)\/)(-?\d+\.\d+),[+ ]*(-?\d+\.\d+)/,
  /(?:@|geo:)(-?\d+\.\d+),(-?\d+\.\d+)/,
];
const LABEL_PATTERN = /\b(LATITUDE|LONGITUDE|LAT|LONG?|LNG|GPS)\b/g;
const NUMBER_PATTERN = /-?\d+(?:[.,]\d+)?/g;
/** Latin letters, the Greek Β, Α and Δ, and the Greek Ν and Ε as look-alikes of N and E. */
const HEMISPHERE_PATTERN = /[NSEWΒΑΔΝΕ]/g;
const LONGITUDE_HEMISPHERE_PATTERN = /[EWΑΔΕ]/;
const NEGATIVE_HEMISPHERE_PATTERN = /[SWΔ]/;
const PUNCTUATION_PATTERN = /^[\s,;:=/+()[\]°º˚'′’΄"″”\u200b-\u200f\u202a-\u202e]*$/;

/** Tests a bounding box from Gavdos to Evros and from Othonoi to Kastellorizo. */
export const isNearGreece = ({ lat, lng }: Position): boolean =>
  lat >= 34.5 && lat <= 42 && lng >= 19 && lng <= 30;

export const formatCoordinates = ({ lat, lng }: Position): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Converts degrees with optional minutes and seconds. Returns NaN when they are malformed. */
const parseAngle = (numbers: string[], hemisphere = ""): number => {
  const values = numbers.map((number) => Math.abs(Number(number.replace(",", "."))));
  const [degrees = NaN, minutes = 0, seconds = 0] = values;
  if (minutes >= 60 || seconds >= 60 || !values.slice(0, -1).every(Number.isInteger)) {
    return NaN;
  }
  const isNegative = NEGATIVE_HEMISPHERE_PATTERN.test(hemisphere) || numbers[0]?.startsWith("-");
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
};

const parseAnglePair = (text: string): Position | undefined => {
  const unlabeledText = text.toUpperCase().replace(LABEL_PATTERN, "");
  const numbers = unlabeledText.match(NUMBER_PATTERN) ?? [];
  const hemispheres = unlabeledText.match(HEMISPHERE_PATTERN) ?? [];
  const remainder = unlabeledText.replace(NUMBER_PATTERN, "").replace(HEMISPHERE_PATTERN, "");
  if (
    ![2, 4, 6].includes(numbers.length) ||
    ![0, 2].includes(hemispheres.length) ||
    !PUNCTUATION_PATTERN.test(remainder)
  ) {
    return undefined;
  }
  const first = parseAngle(numbers.slice(0, numbers.length / 2), hemispheres[0]);
  const second = parseAngle(numbers.slice(numbers.length / 2), hemispheres[1]);
  if (Number.isNaN(first) || Number.isNaN(second)) {
    return undefined;
  }
  // The latitudes and longitudes of Greece do not overlap, so their order is unambiguous there.
  const isLongitudeFirst = hemispheres[0]
    ? LONGITUDE_HEMISPHERE_PATTERN.test(hemispheres[0])
    : isNearGreece({ lat: second, lng: first });
  return isLongitudeFirst ? { lat: second, lng: first } : { lat: first, lng: second };
};

const parseMapLink = (link: string): Position | undefined => {
  const decodedLink = link.replace(/%2C/gi, ",").replace(/%20/g, " ");
  const match = LINK_POSITION_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : undefined;
};

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. */
export const parseCoordinates = (text: string): ParsedCoordinates => {
  if (text.trim() === "") {
    return { error: "empty" };
  }
  const isLink = LINK_PATTERN.test(text);
  const position = isLink ? parseMapLink(text) : parseAnglePair(text);
  if (!position) {
    return { error: isLink ? "linkWithoutPosition" : "invalid" };
  }
  const isInRange = Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180;
  return isInRange ? { position } : { error: "outOfRange" };
};
