import type { EndpointMap } from '../endpoint';

export const resourceEndpoints = {} satisfies EndpointMap;
