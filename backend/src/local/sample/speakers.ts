import { uploadPortrait } from './artwork';
import type { Congress } from './congress';
import { nth } from './stage';

const SPEAKERS = {
  marta: [
    'Marta Kowalska',
    'has taken over five late rail programmes and opened four of them. She is recovery director at Vistara Rail.',
  ],
  tomas: [
    'Tomáš Dvořák',
    'builds cost and schedule models for power grids, and keeps a record of every estimate he got wrong.',
  ],
  priya: [
    'Priya Raman',
    'leads the project office of a hospital trust, where she halved the number of reports and nobody noticed.',
  ],
  adaeze: [
    'Dr Adaeze Nwosu-Whitfield',
    'studies why large public projects overrun. She teaches at Riverside University.',
  ],
  hiroshi: [
    'Hiroshi Kondo',
    'is a construction lawyer who would rather write a good contract than win a dispute over a bad one.',
  ],
  camille: ['Camille Rousseau', 'coaches new project leaders, after twenty years of leading teams across time zones.'],
  omar: ['Omar Farouk', 'moved a bank to a new core system over one weekend, following three years of rehearsals.'],
  greta: ['Greta Halvorsen', 'plans offshore wind farms, where the weather has the last word on every schedule.'],
} as const;

export type SpeakerKey = keyof typeof SPEAKERS;
export type SpeakerIds = Record<SpeakerKey, string>;

export async function inviteSpeakers({ stage, params, organizer, speaker, members }: Congress): Promise<SpeakerIds> {
  stage.on(-44);
  const accounts: Partial<SpeakerIds> = { marta: speaker.id, tomas: nth(members, 0).id, priya: nth(members, 1).id };
  const invited = Object.entries(SPEAKERS).map(async ([key, [name, story]], index) => {
    const body = {
      name,
      bio: `${name} ${story}`,
      photoUrl: index % 5 === 2 ? null : await uploadPortrait(organizer, index),
      socials: [{ network: 'Website', url: `https://example.org/speakers/${key}` }],
      userId: accounts[key as SpeakerKey],
    };
    return [key, (await organizer.call('POST /events/:id/speakers', { params, body })).id];
  });
  return Object.fromEntries(await Promise.all(invited));
}
