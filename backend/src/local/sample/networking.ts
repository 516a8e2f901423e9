import type { Congress, Credentials } from './congress';
import type { Member } from './people';
import { nth } from './stage';

/** Returns the attendee's longest chat, and the person it is with. */
export async function meetPeople(
  { stage, params, attendee, organizer, staff, speaker, sponsor, members }: Congress,
  credentials: Credentials,
): Promise<{ connectionId: string; personId: string }> {
  const eventId = params.id;

  /** They take turns, the one who scanned first. The other has not read the last line if it is to them. */
  async function chat(scanner: Member, other: Member, minutesAgo: number, ...lines: string[]): Promise<string> {
    stage.minutesAgo(minutesAgo);
    const { id } = await scanner.call('POST /connections', {
      body: { eventId, qrToken: credentials.get(other)?.qrToken },
    });
    for (const [index, text] of lines.entries()) {
      stage.minutesAgo(minutesAgo - 2 * (index + 1));
      const { call } = nth([scanner, other], index);
      const { position } = await call('POST /connections/:id/messages', { params: { id }, body: { text } });
      if (index > 0) await call('POST /connections/:id/read', { params: { id }, body: { position } });
    }
    return id;
  }

  const friend = nth(members, 3);
  const connectionId = await chat(
    friend,
    attendee,
    25,
    'Good to meet you in the coffee queue, Ana!',
    'You too. Was it your team that moved the depot without closing the line?',
    'That was us. Eleven weekends. Happy to show you the phasing plan.',
    'Yes please, we have the same problem next spring.',
    'Shall we find a table at the reception? I will bring the drawings.',
  );
  await chat(
    speaker,
    attendee,
    55,
    'Thanks for coming over. The slides will be under Resources.',
    'Wonderful, thank you.',
  );
  await chat(attendee, nth(members, 9), 40);
  await chat(nth(members, 2), sponsor, 30, 'Could we book that demo for next Tuesday?');
  await chat(nth(members, 4), speaker, 18, 'Is there any chance of a seventh seat in the clinic?');
  await chat(organizer, staff, 14, 'How is the door?', 'Quiet now. The rush is over.');

  stage.minutesAgo(8);
  for (const [from, to] of [
    [nth(members, 6), attendee],
    [attendee, nth(members, 10)],
    [nth(members, 8), organizer],
  ] as const) {
    await from.call('POST /connections', { body: { eventId, addresseeId: to.id } });
  }
  const { id: personId } = nth(members, 21);
  await nth(members, 7).call('POST /reports', {
    body: { personId, reason: 'Keeps offering me consulting services after I said no.' },
  });
  await attendee.call('PUT /me/blocks/:personId', { params: { personId } });
  return { connectionId, personId: friend.id };
}
