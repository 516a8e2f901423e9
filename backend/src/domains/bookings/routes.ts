import type { Domain } from '../../core/domain';

export const bookingsDomain: Domain = { handlers: [] };
