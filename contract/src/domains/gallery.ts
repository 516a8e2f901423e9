import type { EndpointMap } from '../endpoint';

export const galleryEndpoints = {} satisfies EndpointMap;
