import { counted } from './format';

/** `2 of 4 sessions` on the way to a certificate, and `5 sessions` beyond it or where none is needed. */
export function attendanceTally(attended: number, needed: number): string {
  return needed > 0 && attended <= needed
    ? `${attended} of ${counted(needed, 'session')}`
    : counted(attended, 'session');
}
