import type { Domain } from '../../core/domain';

export const resourcesDomain: Domain = { handlers: [] };
