import type { EndpointMap } from '../endpoint';

export const speakerEndpoints = {} satisfies EndpointMap;
