import type { Domain } from '../../core/domain';

export const pollsDomain: Domain = { handlers: [] };
