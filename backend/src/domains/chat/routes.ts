import type { Domain } from '../../core/domain';

export const chatDomain: Domain = { handlers: [] };
