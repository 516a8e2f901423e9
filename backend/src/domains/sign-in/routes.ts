import type { Domain } from '../../core/domain';

export const signInDomain: Domain = { handlers: [] };
