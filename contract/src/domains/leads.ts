import type { EndpointMap } from '../endpoint';

export const leadEndpoints = {} satisfies EndpointMap;
