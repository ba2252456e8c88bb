import type {Visit} from '../api/generated';

export type PassStatus = 'valid' | 'early' | 'expired' | 'cancelled' | 'used';

const QR_CODE_PREFIX = 'LINTEL:';
const PASS_CODE_LENGTH = 6;

/** Returns the pass code in typed text, ignoring case and separators, or null if it is incomplete. */
export function parsePassCode(text: string): string | null {
  const passCode = text.replace(/[^a-z0-9]/gi, '').toUpperCase();
  return passCode.length === PASS_CODE_LENGTH ? passCode : null;
}

export function parsePassQrCode(text: string): string | null {
  return text.startsWith(QR_CODE_PREFIX) ? parsePassCode(text.slice(QR_CODE_PREFIX.length)) : null;
}

export function getPassStatus(visit: Visit, nowMs: number): PassStatus {
  if (visit.state !== 'expected') {
    return visit.state === 'cancelled' ? 'cancelled' : 'used';
  }
  if (nowMs < Date.parse(visit.startAt)) {
    return 'early';
  }
  return nowMs < Date.parse(visit.endAt) ? 'valid' : 'expired';
}
