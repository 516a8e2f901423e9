import type { EndpointMap } from '../endpoint';

export const sponsorEndpoints = {} satisfies EndpointMap;
