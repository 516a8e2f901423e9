import { email, freeText, type RegistrationType } from '@event-companion/contract';
import type { CountryCode } from 'libphonenumber-js/max';
import { toE164 } from '../../core/phones';
import { Refusal } from '../../core/refusal';
import { type ImportField, keyword, oneLine, type TableRow, words } from '../../core/table-import';

/** Addresses arrive as mail programs and links copy them: `Ana <ana@example.org>;`, `mailto:ana@example.org`. */
function bareAddress(cell: string): string {
  const text = cell.normalize('NFKC').replace(/ ?[.,;]$/, '');
  return (/^[^@]*<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '').replaceAll('’', "'");
}

export const ATTENDEE_FIELDS = {
  email: {
    label: 'E-mail',
    required: true,
    aliases: words(
      'email address, attendee email, primary email, work email, mail, correo, correo electrónico, courriel, adresse e-mail, e-mail-adresse, correio eletrónico',
    ),
    looksLike: (cell) => /^[^\s@,;|]+@[^\s@,;|]+\.[^\s@,;|]+$/.test(bareAddress(cell)),
  },
  name: {
    label: 'Name',
    aliases: words(
      'full name, attendee name, member name, nombre completo, nombre y apellidos, nome completo, nom complet, nombre, nome, nom, naam, attendee, participant',
    ),
  },
  firstName: { label: 'First name', aliases: words('given name, first, forename, prénom, vorname, voornaam') },
  middleName: { label: 'Middle name', aliases: words('segundo nombre, tussenvoegsel') },
  lastName: {
    label: 'Last name',
    aliases: words(
      'surname, family name, last, apellidos, apellido, primer apellido, apellido paterno, apellido 1, apelido, sobrenome, cognome, nom de famille, nachname, achternaam',
    ),
  },
  secondLastName: {
    label: 'Second last name',
    aliases: words('second surname, segundo apellido, apellido materno, apellido 2'),
  },
  company: {
    label: 'Company',
    aliases: words(
      'company name, organization, organisation, employer, affiliation, institution, empresa, organización, entreprise, société, firma, unternehmen, azienda',
    ),
  },
  title: { label: 'Job title', aliases: words('position, job, cargo, puesto, fonction, poste, funktion') },
  phone: {
    label: 'Phone',
    aliases: words(
      'phone number, mobile, mobile phone, mobile number, cell phone, telephone, tel, teléfono, móvil, telefone, telemóvel, telefon',
    ),
  },
  type: { label: 'Type', aliases: words('registration type, attendee type, tipo') },
  status: { label: 'Status', aliases: words('registration status, estado') },
} satisfies Record<string, ImportField>;

type Cells = TableRow<keyof typeof ATTENDEE_FIELDS>['cells'];

const TYPE_WORDS: Record<RegistrationType, string[]> = {
  general: words('general, attendee, member, participant, delegate, guest, asistente'),
  speaker: words('speaker, presenter, ponente'),
  sponsor: words('sponsor, exhibitor, patrocinador'),
  staff: words('staff, volunteer, crew, voluntario'),
};

/** What other systems call someone who holds no place. */
const NOT_COMING =
  /^(cancel|refund|anulad|declin|reject|withdr|expired|not (attending|going|coming)|wait|lista de espera|no$)/;

/** A column named `Title` holds these as often as it holds job titles. */
const HONORIFIC = /^((mr|mrs|ms|miss|mx|dr|dra|prof|sr|sra|srta|herr|frau|mme|mlle)(\. ?| |$))+$/;

const TEXT = freeText(120);

/** A person as a row describes them. What the row leaves blank is undefined. */
export interface ListedPerson {
  email: string;
  name?: string;
  company?: string;
  title?: string;
  phone?: string;
  type?: RegistrationType;
  /** The row's status, if it says that they hold no place. */
  notComing?: string;
}

const quoted = (cell: string): string => `"${oneLine(cell).slice(0, 60)}"`;

/** Beside a last name, `Name` often means the first name; beside a first name, as French `Nom` does, the last. */
function fullName({ name, firstName, middleName, ...cells }: Cells): string {
  const lastName = `${cells.lastName} ${cells.secondLastName}`.trim();
  const parts = name.split(/[\s,]+/);
  const holds = (part: string): boolean => ` ${parts.join(' ')} `.includes(` ${oneLine(part)} `);
  if (!name) return `${firstName} ${middleName} ${lastName}`;
  if (lastName && !firstName && !holds(cells.lastName || lastName)) return `${name} ${middleName} ${lastName}`;
  return firstName && !lastName && !holds(firstName) ? `${firstName} ${middleName} ${name}` : name;
}

/** A row with a problem may still give a person: a wrong phone number is no reason to turn anyone away. */
export function readPerson(cells: Cells, region: CountryCode | undefined): { person?: ListedPerson; problem?: string } {
  const address = email.safeParse(bareAddress(cells.email));
  if (!address.success)
    return {
      problem: cells.email ? `${quoted(cells.email)} is not an e-mail address.` : 'The e-mail address is missing.',
    };

  const notComing = NOT_COMING.test(keyword(cells.status)) ? quoted(cells.status) : undefined;
  const person: ListedPerson = { email: address.data, notComing };
  for (const [field, cell] of [
    ['name', fullName(cells)],
    ['company', cells.company],
    ['title', HONORIFIC.test(keyword(cells.title)) ? '' : cells.title],
  ] as const) {
    const text = TEXT.safeParse(oneLine(cell));
    if (!text.success) return { problem: `${ATTENDEE_FIELDS[field].label}: ${text.error.issues[0]?.message}` };
    person[field] = text.data || undefined;
  }

  person.type = (Object.keys(TYPE_WORDS) as RegistrationType[]).find((type) =>
    TYPE_WORDS[type].includes(keyword(cells.type)),
  );
  const notes =
    cells.type && !person.type
      ? [`The type ${quoted(cells.type)} is left out. Use general, speaker, sponsor or staff.`]
      : [];
  try {
    person.phone = toE164(cells.phone || undefined, region);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    notes.push(`The phone ${quoted(cells.phone)} is left out. ${error.message}`);
  }
  return { person, problem: notes.join(' ') || undefined };
}
