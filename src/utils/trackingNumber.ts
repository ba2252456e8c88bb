import {normalizeLine} from './text';

export const MAX_TRACKING_NUMBER_LENGTH = 64;
const MIN_TRACKING_NUMBER_LENGTH = 6;

export interface TrackingBarcode {
  trackingNumber: string;
  /** Null unless only one carrier uses the number's format. */
  carrier: string | null;
}

interface TrackingFormat {
  carrier: string;
  pattern: RegExp;
  /** Computes the number's last digit from the first group of `pattern`. */
  computeCheckDigit?(serial: string): number;
}

// Short all-digit numbers, postal S10, JJD and USPS 92 or 93 are absent: carriers share them.
const FORMATS: TrackingFormat[] = [
  {carrier: 'Amazon', pattern: /^TB[ACM]\d{12}$/},
  {carrier: 'DHL', pattern: /^(?:JVGL\d{10,20}|GM\d{16,18})$/},
  {carrier: 'FedEx', pattern: /^96\d{5}(\d{14})\d$/, computeCheckDigit: computeGs1CheckDigit},
  {
    carrier: 'FedEx',
    pattern: /^(?:96|10|11)\d{18}(\d{13})\d$/,
    computeCheckDigit: computeFedExCheckDigit,
  },
  {carrier: 'GOFO', pattern: /^GFUS\d{14}$/},
  {carrier: 'Landmark', pattern: /^LTN\d{8}N1$/},
  {carrier: 'Spee-Dee', pattern: /^SP\d{18}$/},
  {carrier: 'UPS', pattern: /^1Z([A-Z\d]{15})\d$/, computeCheckDigit: computeUpsCheckDigit},
  {carrier: 'USPS', pattern: /^(9[45]\d{19})\d$/, computeCheckDigit: computeGs1CheckDigit},
  {carrier: 'YunExpress', pattern: /^YT\d{16}$/},
];

/** GS1 field 420 is the destination's postal code. The label omits it from the printed number. */
const POSTAL_CODE_PREFIX = /^420(?:(?:\d{5}|\d{9})(?=9[1-5]\d{20}$)|\d{5}$)/;
const GS1_FIELD_SEPARATOR = '\u001d';

export function normalizeTrackingNumber(text: string): string {
  return normalizeLine(text).replaceAll(' ', '').toUpperCase();
}

/** Returns null for a label's other barcodes, such as a postal code, an address block or a URL. */
export function parseTrackingBarcode(barcode: string): TrackingBarcode | null {
  const trackingNumber = normalizeTrackingNumber(barcode)
    .replaceAll(GS1_FIELD_SEPARATOR, '')
    .replace(POSTAL_CODE_PREFIX, '');
  if (
    trackingNumber.length < MIN_TRACKING_NUMBER_LENGTH ||
    trackingNumber.length > MAX_TRACKING_NUMBER_LENGTH ||
    /[^A-Z\d%._-]/.test(trackingNumber)
  ) {
    return null;
  }
  const format = FORMATS.find(candidate => matchesFormat(trackingNumber, candidate));
  return {trackingNumber, carrier: format?.carrier ?? null};
}

function matchesFormat(number: string, {pattern, computeCheckDigit}: TrackingFormat): boolean {
  const match = pattern.exec(number);
  if (!match) {
    return false;
  }
  return !computeCheckDigit || computeCheckDigit(match[1] ?? '') === Number(number.at(-1));
}

/** Repeats `weights` from the first digit on. */
function computeWeightedSum(digits: string, weights: number[]): number {
  return [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (weights[index % weights.length] ?? 0),
    0,
  );
}

function computeGs1CheckDigit(serial: string): number {
  const reversedSerial = [...serial].reverse().join('');
  return (10 - (computeWeightedSum(reversedSerial, [3, 1]) % 10)) % 10;
}

function computeFedExCheckDigit(serial: string): number {
  return (computeWeightedSum(serial, [1, 7, 3]) % 11) % 10;
}

function computeUpsCheckDigit(serial: string): number {
  // A is 2, B is 3, and so on, modulo 10.
  const digits = serial.replace(/[A-Z]/g, letter => String((letter.charCodeAt(0) - 63) % 10));
  return (10 - (computeWeightedSum(digits, [1, 2]) % 10)) % 10;
}
