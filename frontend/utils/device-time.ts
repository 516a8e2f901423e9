import { dayAndTime } from '@event-companion/contract/shared/local-time';
import { deviceZone } from './format';

/** For messages and notices, which belong to no event's zone. */
export function deviceTime(instant: string): string {
  return dayAndTime(instant, deviceZone(instant));
}
