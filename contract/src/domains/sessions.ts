import type { EndpointMap } from '../endpoint';

export const sessionEndpoints = {} satisfies EndpointMap;
