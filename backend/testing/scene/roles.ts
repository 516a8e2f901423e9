import type { Role } from '../audiences';
import type { Person } from '../person';
import { eventFields } from './cast';
import { about, addSpeaker, addSponsorOf } from './records';
import type { Scene } from './scene';

/** A person for each role. The attendee is not the scene's own, so none of its records are theirs. */
export async function castRoles(scene: Scene): Promise<Record<Role, Person>> {
  const [member, elsewhere, attendee, otherSpeaker, rival] = await Promise.all([
    scene.newMember(),
    scene.newMember(),
    scene.newArrival(),
    scene.newArrival(),
    scene.newArrival(),
  ]);
  const otherEvent = await scene.organizer.ok('POST /events', { body: { ...eventFields(), status: 'published' } });
  await scene.organizer.ok('POST /events/:id/staff', { ...about(otherEvent), body: { email: elsewhere.email } });
  await addSpeaker(scene, otherSpeaker);
  await addSponsorOf(scene, rival);
  return {
    'signed out': scene.stranger,
    'unregistered member': member,
    "another event's staff": elsewhere,
    organizer: scene.organizer,
    attendee,
    staff: scene.staff,
    speaker: scene.speaker,
    'another speaker': otherSpeaker,
    representative: scene.rep,
    "another sponsor's representative": rival,
  };
}
