import fc from 'fast-check';

import {parseIdBarcode} from './idBarcodes';

function buildAamvaBarcode(...elements: string[]) {
  return `@\n\u001e\rANSI 636014090101DL00310120DL${elements.join('\n')}\r`;
}

it.each([
  [
    'a current AAMVA licence',
    buildAamvaBarcode('DAQY7012345', "DCSO'NEIL-REYES", 'DACANA', 'DBB01311990'),
    "Ana O'Neil-Reyes",
    'Y7012345',
  ],
  [
    'a version 1 AAMVA licence',
    buildAamvaBarcode('DAAHART,LEO,J', 'DAQ55501  '),
    'Leo Hart',
    '55501',
  ],
  [
    'an Argentine DNI',
    '00412345678@GÓMEZ PAZ@MARÍA SOL@F@30111222@A@02/03/1983@04/05/2016@274',
    'María Sol Gómez Paz',
    '30111222',
  ],
  [
    'an older Argentine DNI',
    '@30111222    @A@1@GOMEZ@MARIA@ARGENTINA@02/03/1983@F@04/05/2011',
    'Maria Gomez',
    '30111222',
  ],
  [
    'a Chilean ID card',
    'https://registry.example/docstatus?RUN=20347878-k&type=CEDULA',
    '',
    '20347878-K',
  ],
])('keeps only the name and number of %s', (_format, text, visitorName, document) => {
  expect(parseIdBarcode(text)).toEqual({visitorName, document});
});

it.each([
  ['a RUN with a wrong check digit', 'https://registry.example/docstatus?RUN=20347878-1'],
  ['a licence without a number', buildAamvaBarcode('DCSHART')],
  ['a visitor pass', 'LINTEL:C4F7HK'],
])('rejects %s', (_format, text) => {
  expect(parseIdBarcode(text)).toBeNull();
});

it('returns values that fit the form for any licence content', () => {
  const anyText = fc.string({unit: 'binary', maxLength: 300, size: 'max'});

  fc.assert(
    fc.property(anyText, anyText, (document, name) => {
      const scannedId = parseIdBarcode(buildAamvaBarcode(`DCS${name}`, `DAQ1${document}`));

      expect(scannedId?.visitorName.length).toBeLessThanOrEqual(120);
      expect(scannedId?.document.length).toBeLessThanOrEqual(40);
    }),
    {seed: 1},
  );
});
