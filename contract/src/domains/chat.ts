import type { EndpointMap } from '../endpoint';

export const chatEndpoints = {} satisfies EndpointMap;
