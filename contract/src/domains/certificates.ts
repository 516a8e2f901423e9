import type { EndpointMap } from '../endpoint';

export const certificateEndpoints = {} satisfies EndpointMap;
