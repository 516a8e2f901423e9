import type { EndpointMap } from '../endpoint';

export const signInEndpoints = {} satisfies EndpointMap;
