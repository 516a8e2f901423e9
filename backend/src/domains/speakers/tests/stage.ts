import type { TestServer } from '../../../../testing/test-server';
import { Scene } from '../../sessions/tests/scene';

/** A keynote, its speaker and an attendee. */
export async function stage(server: TestServer, email: string) {
  const scene = await Scene.open(server);
  const { id } = await server.organizer.ok('POST /events/:id/speakers', {
    params: scene.params,
    body: { name: 'Ana Díaz', email: email.toUpperCase() },
  });
  const talk = await scene.add('Keynote', '09:00', '10:00', { speakerIds: [id] });
  const [ana, asker] = [await server.signIn('Ana', email), await server.attendee(scene, 'Bo Berg')];
  return { scene, ana, asker, profile: { params: { id } }, session: { params: { id: talk.id } } };
}
