import type { EndpointMap } from '../endpoint';

export const bookingEndpoints = {} satisfies EndpointMap;
