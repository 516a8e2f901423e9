import { type Domain, handle } from '../../core/domain';
import { checkIn } from './check-in';

export const doorDomain: Domain = { handlers: [handle('POST /checkins', checkIn, { inTransaction: false })] };
