import type { Domain } from '../../core/domain';

export const sponsorsDomain: Domain = { handlers: [] };
