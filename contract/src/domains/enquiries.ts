import type { EndpointMap } from '../endpoint';

export const enquiryEndpoints = {} satisfies EndpointMap;
