import type { Body, Poll, PollQuestion } from '@event-companion/contract';
import type { Congress } from './congress';
import type { Member } from './people';
import type { Programme } from './programme';
import { chance, nth } from './stage';

const COMMENTS = [
  'More workshops, and more seats in them.',
  'Check-in took ten seconds. Thank you!',
  'Room 2 is cold.',
  'I would love a track on public procurement.',
];

function answerTo({ type, options }: PollQuestion, seed: number): string | number {
  if (type === 'text') return nth(COMMENTS, seed);
  if (type === 'scale') return nth([5, 4, 4, 5, 3], seed);
  return nth(options, Math.floor(chance(seed, options.length) ** 1.6 * options.length));
}

type PollFields = Body<'POST /events/:id/polls'>;

function vote(text: string, ...options: string[]): Omit<PollFields, 'opensAt' | 'closesAt'> {
  return { kind: 'vote', showResults: true, questions: [{ text, type: 'single', options }] };
}

/** One poll in each state: closed with results, open and answered, open and not yet answered, and still to open. */
export async function runPolls(
  congress: Congress,
  { panel }: Programme,
): Promise<{ voteId: string; surveyId: string }> {
  const { stage, params, organizer, attendee, members } = congress;

  async function run(body: PollFields, voters: Member[]): Promise<Poll> {
    stage.on(-15);
    const poll = await organizer.call('POST /events/:id/polls', { params, body });
    for (const [index, voter] of voters.entries()) {
      stage.from(poll.opensAt, 5 + index * 3);
      const answers = poll.questions.map((question) => ({ questionId: question.id, value: answerTo(question, index) }));
      await voter.call('POST /polls/:id/responses', { params: { id: poll.id }, body: { answers } });
    }
    return poll;
  }

  const whileOpen = { opensAt: stage.wall(0, '09:00'), closesAt: stage.wall(1, '17:00') };

  await run(
    {
      ...vote('What should the panel discuss?', 'When to stop a project', 'Working with AI', 'Fixed-price contracts'),
      opensAt: stage.wall(-10, '09:00'),
      closesAt: stage.wall(-5, '18:00'),
    },
    members.slice(0, 9),
  );
  const open = await run(
    {
      ...vote('Have you ever stopped a project?', 'No, but I should have', 'Yes', 'No, never needed to'),
      ...whileOpen,
      sessionId: panel.id,
    },
    [attendee, ...members.slice(0, 11)],
  );
  const survey = await run(
    {
      kind: 'survey',
      title: 'How is the congress going?',
      ...whileOpen,
      questions: [
        { text: 'How useful has it been so far?', type: 'scale' },
        { text: 'Which track do you follow most?', type: 'single', options: ['Delivery', 'Leadership', 'Risk'] },
        { text: 'What should we change?', type: 'text' },
      ],
    },
    members.slice(12, 16),
  );
  await run(
    {
      kind: 'rating',
      questions: [{ text: 'How would you rate the congress as a whole?', type: 'scale' }],
      opensAt: stage.wall(1, '16:00'),
      closesAt: stage.wall(8, '18:00'),
    },
    [],
  );
  return { voteId: open.id, surveyId: survey.id };
}
