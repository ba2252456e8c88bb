import fc from 'fast-check';

import {parseTrackingBarcode} from './trackingNumber';

const PROPERTY_OPTIONS = {seed: 20270301, numRuns: 1000};

it.each([
  ['1Z999AA10123456784', 'UPS'],
  ['TBA123456789012', 'Amazon'],
  ['JVGL1234567890', 'DHL'],
  ['9400100000000000000006', 'USPS'],
  ['9611020000000000000017', 'FedEx'],
  ['9622000000000000000000000000000011', 'FedEx'],
])('identifies %s as %s', (barcode, carrier) => {
  expect(parseTrackingBarcode(barcode)).toEqual({trackingNumber: barcode, carrier});
});

it.each([
  ['a wrong check digit', '1Z999AA10123456785'],
  ['a postal S10 number', 'RR123456785CL'],
  ['a prefix that DHL and Yodel share', 'JJD0001234567890123'],
])('suggests no carrier for %s', (_name, barcode) => {
  expect(parseTrackingBarcode(barcode)).toEqual({trackingNumber: barcode, carrier: null});
});

it('removes the postal code that precedes a USPS number', () => {
  expect(parseTrackingBarcode('42010001\u001d9400100000000000000006')?.trackingNumber).toBe(
    '9400100000000000000006',
  );
});

it.each([
  ['a postal code alone', '42010001'],
  ['a URL', 'https://example.com/track'],
  ['a short code', 'A12'],
  ['65 characters', '1'.repeat(65)],
])('rejects %s', (_name, barcode) => {
  expect(parseTrackingBarcode(barcode)).toBeNull();
});

it('suggests no carrier for any number of up to 21 digits', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{6,21}$/),
      barcode => !parseTrackingBarcode(barcode)?.carrier,
    ),
    PROPERTY_OPTIONS,
  );
});

it('accepts exactly one check digit for any UPS, USPS or FedEx serial', () => {
  const serials = fc.stringMatching(/^(1Z[A-Z\d]{15}|94\d{19}|96\d{19}|96\d{31})$/);

  fc.assert(
    fc.property(serials, serial => {
      expect(
        [...'0123456789'].filter(digit => parseTrackingBarcode(serial + digit)?.carrier),
      ).toHaveLength(1);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns null or a printable number within the length limit for any text', () => {
  const texts = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.stringMatching(/^[\w ]{0,90}$/, {size: 'max'}),
  );

  fc.assert(
    fc.property(texts, text => {
      const barcode = parseTrackingBarcode(text);
      return barcode === null || /^[!-~]{6,64}$/.test(barcode.trackingNumber);
    }),
    PROPERTY_OPTIONS,
  );
});
