import type { EndpointMap } from '../endpoint';

export const pollEndpoints = {} satisfies EndpointMap;
