import type { EndpointMap } from '../endpoint';

export const newsEndpoints = {} satisfies EndpointMap;
