import type { Domain } from '../../core/domain';

export const newsDomain: Domain = { handlers: [] };
