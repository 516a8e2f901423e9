import type { Domain } from '../../core/domain';

export const galleryDomain: Domain = { handlers: [] };
