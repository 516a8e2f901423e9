import type { EndpointMap } from '../endpoint';

export const doorEndpoints = {} satisfies EndpointMap;
