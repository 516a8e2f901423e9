import type { Domain } from '../../core/domain';

export const doorDomain: Domain = { handlers: [] };
