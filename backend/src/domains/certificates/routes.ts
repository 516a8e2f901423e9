import type { Domain } from '../../core/domain';

export const certificatesDomain: Domain = { handlers: [] };
