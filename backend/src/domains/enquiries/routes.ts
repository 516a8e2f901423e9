import type { Domain } from '../../core/domain';

export const enquiriesDomain: Domain = { handlers: [] };
