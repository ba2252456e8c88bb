import {MAX_DOCUMENT_LENGTH, MAX_NAME_LENGTH} from './visitForm';

/** All that is kept of an ID barcode. `visitorName` is empty if the barcode has no name. */
export interface ScannedId {
  visitorName: string;
  document: string;
}

/** Reads an AAMVA licence, an Argentine DNI or a Chilean ID card. Returns null for other text. */
export function parseIdBarcode(text: string): ScannedId | null {
  return parseAamvaLicence(text) ?? parseArgentineDni(text) ?? parseChileanId(text);
}

function parseAamvaLicence(text: string): ScannedId | null {
  // The header's subfile designators are followed by digits, the subfile itself by an element id.
  const subfile = /^@[^]{0,4}(?:ANSI |AAMVA)[^]*?(?:DL|ID)\s?(D[A-Z]{2}[^]*)/.exec(text)?.[1];
  if (subfile === undefined) {
    return null;
  }
  const elements = new Map(subfile.split(/[\r\n]+/).map(line => [line.slice(0, 3), line.slice(3)]));
  // Version 1 has the full name in DAA. Versions 2 and 3 have the given names in DCT.
  const [familyName, givenName] = elements.get('DAA')?.split(',') ?? [];
  return buildScannedId(
    elements.get('DAQ'),
    elements.get('DAC') ?? elements.get('DCT') ?? givenName,
    elements.get('DCS') ?? elements.get('DAB') ?? familyName,
  );
}

function parseArgentineDni(text: string): ScannedId | null {
  const fields = text.split('@').map(field => field.trim());
  // The older layout starts with the separator.
  const [document = '', givenName, familyName] =
    fields[0] === '' ? [fields[1], fields[5], fields[4]] : [fields[4], fields[2], fields[1]];
  const isDni = fields.length >= 8 && /^[FM]?\d{7,8}$/.test(document);
  return isDni ? buildScannedId(document, givenName, familyName) : null;
}

/** The card's QR code is a URL with a RUN parameter. It is parsed as text and never requested. */
function parseChileanId(text: string): ScannedId | null {
  const match = /(?:^|[?&]RUN=)(\d{7,8})-([\dK])(?:&|$)/.exec(
    text.replaceAll('.', '').toUpperCase(),
  );
  const [, digits, checkDigit] = match ?? [];
  if (digits === undefined || computeRunCheckDigit(digits) !== checkDigit) {
    return null;
  }
  return buildScannedId(`${digits}-${checkDigit}`);
}

/** Modulo 11, with the weights 2 to 7 repeating from the right. */
function computeRunCheckDigit(digits: string): string {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (2 + (index % 6)), 0);
  const checkValue = (11 - (sum % 11)) % 11;
  return checkValue === 10 ? 'K' : String(checkValue);
}

function buildScannedId(document = '', givenName = '', familyName = ''): ScannedId | null {
  if (document.trim() === '') {
    return null;
  }
  const visitorName = `${givenName} ${familyName}`
    .replace(/[\s,]+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(/(?:^|[ '-])./g, wordStart => wordStart.toUpperCase());
  return {
    visitorName: visitorName.slice(0, MAX_NAME_LENGTH),
    document: document.trim().slice(0, MAX_DOCUMENT_LENGTH),
  };
}
