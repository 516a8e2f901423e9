import type { Domain } from '../../core/domain';

export const leadsDomain: Domain = { handlers: [] };
