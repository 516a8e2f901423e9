import type { Domain } from '../../core/domain';

export const attendeesDomain: Domain = { handlers: [] };
