import type { Route } from '@event-companion/contract';
import type { Example, Examples } from './example';
import { accountExamples } from './examples/accounts';
import { contentExamples } from './examples/content';
import { networkingExamples } from './examples/networking';
import { programmeExamples } from './examples/programme';
import { registrationExamples } from './examples/registration';
import { sponsorExamples } from './examples/sponsors';
import type { Scene } from './scene';

export type { Example } from './example';
export { buildScene, type Scene } from './scene';

/** A new endpoint fails to compile here until one of these files has its example. */
const examples: Examples = {
  ...accountExamples,
  ...registrationExamples,
  ...programmeExamples,
  ...sponsorExamples,
  ...contentExamples,
  ...networkingExamples,
};

export const ROUTES = Object.keys(examples) as Route[];

/** Readies a valid request, which may take requests of its own. Send it with `example.as.call(route, example)`. */
export async function exampleFor(scene: Scene, route: Route): Promise<Example> {
  return (await examples[route](scene)) as Example;
}
