import type { EndpointMap } from '../endpoint';

export const attendeeEndpoints = {} satisfies EndpointMap;
