import type { Domain } from '../../core/domain';

export const networkingDomain: Domain = { handlers: [] };
