import type { Domain } from '../../core/domain';

export const sessionsDomain: Domain = { handlers: [] };
