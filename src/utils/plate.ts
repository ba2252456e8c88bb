export const MIN_PLATE_LENGTH = 4;
export const MAX_PLATE_LENGTH = 10;

// White space, dots, middle dots, and ASCII and Unicode dashes.
const PLATE_SEPARATORS = /[\s.\u00b7\u2022\u2027\u2219\u30fb\-\u2010-\u2015\u2212]/g;

export function normalizePlate(plate: string): string {
  return plate.normalize('NFKC').replace(PLATE_SEPARATORS, '').toUpperCase();
}

export function isValidPlate(plate: string): boolean {
  const plateNorm = normalizePlate(plate);
  return (
    /^[\p{L}\p{N}]+$/u.test(plateNorm) &&
    plateNorm.length >= MIN_PLATE_LENGTH &&
    plateNorm.length <= MAX_PLATE_LENGTH
  );
}
