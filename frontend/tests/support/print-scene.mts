// Runs in a process of its own, since the scene's builders need Node modules that the phone presets cannot load.
import { buildScene } from '../../../backend/testing/scene/scene';
import { screenIdsOfScene } from '../../../backend/testing/screens';

const scene = await buildScene({ url: process.argv[2]! });
const { attendee, organizer, speaker, rep: sponsor } = scene;
await organizer.ok('PATCH /me', { body: { name: 'Olivia Ortega' } });
console.log(JSON.stringify({ ids: screenIdsOfScene(scene), viewers: { attendee, organizer, speaker, sponsor } }));
