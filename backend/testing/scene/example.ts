import type { Route } from '@event-companion/contract';
import type { CallInput, Person } from '../person';
import type { Scene } from './scene';

/** A request that succeeds once when `as` sends it. */
export interface Example<R extends Route = Route> extends CallInput<R> {
  as: Person;
  /** Google's relay, which answers 404 under `local`. */
  needsGoogle?: true;
}

/** Each makes anew whatever its request uses up: a record to delete, or a person with their allowance unspent. */
export type Examples = { [R in Route]: (scene: Scene) => Example<R> | Promise<Example<R>> };

type Maker = (scene: Scene) => { as: Person; params?: { id: string } };
type Having<Shape> = { [Key in keyof Scene]: Scene[Key] extends Shape ? Key : never }[keyof Scene];

/** A request with no input. */
export const by =
  (who: Having<Person>) =>
  (scene: Scene): { as: Person } => ({ as: scene[who] });

/** A request whose only input is the `:id` of one of the scene's records. */
export const on = (record: Having<{ id: string }>, who: Having<Person>): Maker => {
  return (scene) => ({ as: scene[who], params: { id: scene[record].id } });
};
