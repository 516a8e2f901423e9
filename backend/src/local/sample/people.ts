import type { Body } from '@event-companion/contract';
import { fold } from '@event-companion/contract/shared/search';
import { type Call, nth, type Stage } from './stage';

export interface Member {
  id: string;
  name: string;
  email: string;
  call: Call;
}

/** The stand-in sign-in's one-tap people, and the other members who use the app. */
export type Cast = Record<keyof typeof ROLES, Member> & { members: Member[] };

const ROLES = {
  attendee: { name: 'Ana Díaz', title: 'Programme manager', company: 'Harbour Transit' },
  organizer: { name: 'Olivia Ortega', title: 'Chapter president', company: 'Ortega & Lind' },
  staff: { name: 'Samir Haddad', title: 'Project coordinator', company: 'Eastfield Hospital Trust' },
  speaker: { name: 'Marta Kowalska', title: 'Recovery director', company: 'Vistara Rail' },
  sponsor: { name: 'Henrik Lindqvist', title: 'Head of partnerships', company: 'Nordvek' },
};

const list = (text: string): string[] => text.split(', ');

const MEMBERS = list(
  "Tomáš Dvořák, Priya Raman, Nguyễn Thị Lan, Kwame Mensah, Siobhán O'Connor, Mateus Figueiredo, Yuki Tanaka, " +
    'Leila Benali, Jonas Müller, María de los Ángeles Fernández-Villaverde, Chidi Okafor, Ingrid Sørensen, 李雷, ' +
    'Élodie Marchand, Arjun Mehta, Zeynep Yılmaz, Daniel Brooks, Łukasz Wójcik, Amara Diallo, محمد الخطيب, ' +
    'Sofia Papadopoulou, Min-jun Park, Carla Esposito, Pieter van der Merwe, Noor Rahman, Олена Коваль',
);
const FIRST_NAMES = list(
  'Adriana, Ahmed, Aiko, Alistair, Anneke, Bao, Beatriz, Björn, Bruno, Callum, Catarina, Chloé, Dalia, Dmitri, ' +
    'Duarte, Efua, Elif, Emeka, Esther, Farah, Federico, Freya, Gabriel, Gonçalo, Gwen, Hana, Hugo, Ibrahim, ' +
    'Inês, Iván, Jamal, Joanna, Julien, Kavya, Kenji, Klara, Lars, Lucía, Luis, Magda, Malik, Mei, ' +
    'Miguel, Nadia, Niamh, Nikos, Oskar, Paula, Pooja, Quentin, Rafael, Rosa, Ruth, Sanna, Sergio, Simone, ' +
    'Tariq, Teresa, Thabo, Uma, Valentina, Viktor, Wanjiru, Xavier, Yara, Yusuf, Zoë',
);
const LAST_NAMES = list(
  'Almeida, Bergström, Castillo, Demir, Eze, Fischer, García, Horváth, Iyer, Jansen, Kaplan, Lefèvre, Moreau, ' +
    'Novák, Osei, Petrović, Quiroga, Rossi, Sato, Thompson, Urquhart, Vega, Whitfield, Xu, Young, Zieliński, Abara, ' +
    'Muñoz, Ó Briain',
);
const COMPANIES = list(
  'Harbour Transit, Vistara Rail, Solmar Energy, Eastfield Hospital Trust, Kestrel Aerospace, Bluegate Bank, ' +
    'Office for Regional Infrastructure and Public Works, Tallis Software, Riverside University, Granita Construction, ' +
    'Meridiem Water',
);
const TITLES = list(
  'Project manager, PMO lead, Delivery manager, Planning engineer, Portfolio director, Risk analyst, Agile coach',
);

function addressOf(name: string, index: number): string {
  const words = fold(name).match(/[a-z]+/g);
  return `${words ? `${words[0]}.${words.at(-1)}` : `member${index}`}@example.org`;
}

async function signUp(stage: Stage, email: string, profile: Body<'PATCH /me'>): Promise<Member> {
  const { token } = await stage.callAs()('POST /auth/google', { body: { idToken: email } });
  const call = stage.callAs(token);
  const { id, name } = await call('PATCH /me', { body: profile });
  return { id, name, email, call };
}

/** From the range that North America keeps for fiction. */
const phoneOf = (index: number): string => `+1 202 555 01${String(index).padStart(2, '0')}`;

export async function signEveryoneUp(stage: Stage): Promise<Cast> {
  stage.on(-75);
  const roles: [string, Member][] = [];
  for (const [index, [role, profile]] of Object.entries(ROLES).entries()) {
    const socials = [{ network: 'Website', url: `https://example.org/people/${role}` }];
    const details = { ...profile, socials, phone: phoneOf(index), networkingVisible: true };
    roles.push([role, await signUp(stage, `${role}@example.org`, details)]);
  }
  const members: Member[] = [];
  for (const [index, name] of MEMBERS.entries()) {
    const work = { company: nth(COMPANIES, index + 2), title: nth(TITLES, index) };
    const phone = index % 3 === 2 ? null : phoneOf(index + 10);
    members.push(await signUp(stage, addressOf(name, index), { name, ...work, phone, networkingVisible: index < 22 }));
  }
  return { ...Object.fromEntries(roles), members } as Cast;
}

/** Part of the chapter's membership list as a spreadsheet. None of these people has signed in. */
export function membershipList(first: number, count: number): { name: string; content: string } {
  const rows = Array.from({ length: count }, (_, offset) => {
    const index = first + offset;
    const name = `${nth(FIRST_NAMES, index * 29 + 11)} ${nth(LAST_NAMES, index * 5)}`;
    return [name, addressOf(name, index), nth(COMPANIES, index), nth(TITLES, index)].join(';');
  });
  return { name: 'members.csv', content: ['Name;E-mail;Company;Job title', ...rows].join('\n') };
}
