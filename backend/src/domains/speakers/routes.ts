import type { Domain } from '../../core/domain';

export const speakersDomain: Domain = { handlers: [] };
