import type { EndpointMap } from '../endpoint';

export const networkingEndpoints = {} satisfies EndpointMap;
