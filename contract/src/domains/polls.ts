import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import {
  clearable,
  done,
  freeText,
  id,
  instant,
  listOf,
  pageQuery,
  requiredText,
  timeInput,
  wholeNumber,
} from '../fields';

const MAX_QUESTIONS = 30;

const kind = z.enum(['vote', 'rating', 'survey'], 'Choose a vote, a rating or a survey.');
const questionType = z.enum(['single', 'scale', 'text'], 'Choose single, scale or text.');

const question = z.object({ id, text: z.string(), type: questionType, options: z.array(z.string()) });
export type PollQuestion = z.output<typeof question>;

const answer = z.object({
  questionId: id,
  value: z
    .union([freeText(1000), z.number()], 'Answer with an option, a number from 1 to 5, or at most 1,000 characters.')
    .describe("The option's text, a number from 1 to 5, or free text"),
});
export type PollAnswer = z.output<typeof answer>;

const poll = z.object({
  id,
  eventId: id,
  sessionId: id.nullable(),
  sessionTitle: z.string().nullable(),
  kind,
  /** Without one, the first question names the poll. */
  title: z.string().nullable(),
  questions: z.array(question),
  opensAt: instant,
  /** `opensAt`, or later for a rating whose session has not ended by then. */
  acceptsFrom: instant,
  closesAt: instant,
  showResults: z.boolean(),
  myAnswers: z.array(answer).nullable(),
  canSeeResults: z.boolean(),
  /** For organizers only. */
  responseCount: z.int().nullable(),
});
export type Poll = z.output<typeof poll>;

const pollFields = z.object({
  kind,
  title: clearable(freeText(160)),
  sessionId: clearable(id),
  questions: z
    .array(
      z.object({
        text: requiredText(300, 'Write the question.'),
        type: questionType,
        options: z
          .array(requiredText(120, 'Write the option, or remove it.'))
          .max(20, 'Offer at most 20 options.')
          .optional(),
      }),
      'Add a question.',
    )
    .min(1, 'Add a question.')
    .max(MAX_QUESTIONS, `Ask at most ${MAX_QUESTIONS} questions.`),
  opensAt: timeInput,
  closesAt: timeInput,
  showResults: z.boolean('Say whether attendees see the results.').optional(),
});

const tally = z.object({
  /** How many answered. */
  count: z.int(),
  /** Each option, or 1 to 5. Empty for free text. */
  bars: z.array(z.object({ label: z.string(), count: z.int() })),
  /** For a 1–5 scale that someone has answered. */
  average: z.number().nullable(),
});
export type Tally = z.output<typeof tally>;

const sessionRating = z.object({
  /** The caller's own. */
  value: z.int().nullable(),
  /** False for a break, and once the session or its event is cancelled. */
  ratable: z.boolean(),
  closesAt: instant,
});
export type OwnRating = z.output<typeof sessionRating>;

const ratedSession = tally.extend({ sessionId: id, title: z.string() });
export type RatedSession = z.output<typeof ratedSession>;

const writtenAnswers = z.object({ answers: z.array(z.object({ question: z.string(), text: z.string() })) });
export type WrittenAnswers = z.output<typeof writtenAnswers>;

export const pollEndpoints = {
  'GET /events/:id/polls': { summary: "An event's polls, by opening time", access: 'member', output: listOf(poll) },
  'POST /events/:id/polls': {
    summary: 'Creates a vote (one single-choice question), a rating (one 1–5 question) or a survey',
    access: 'organizer',
    body: pollFields,
    status: 201,
    output: poll,
  },
  'GET /polls/:id': { summary: "One poll, with the caller's answers", access: 'member', output: poll },
  'PATCH /polls/:id': {
    summary: 'Changes a poll. HAS_RESPONSES if its questions would change after someone answered',
    access: 'organizer',
    body: pollFields.partial(),
    output: poll,
  },
  'DELETE /polls/:id': { summary: 'Deletes a poll and its responses', access: 'organizer', output: done },
  'POST /polls/:id/responses': {
    summary:
      "Gives the caller's one response, or replaces it with 200. NOT_REGISTERED, POLL_NOT_OPEN, POLL_CLOSED, POLL_CHANGED",
    access: 'member',
    body: z.object({
      answers: z.array(answer, 'Answer the questions.').max(MAX_QUESTIONS, 'That is too many answers.'),
    }),
    status: 201,
    output: z.object({ id, pollId: id, userId: id.nullable(), answers: z.array(answer), createdAt: instant }),
  },
  'GET /polls/:id/results': {
    summary: 'Totals, for organizers and, if the poll shows results, for others once they answered or it closed',
    access: 'member',
    output: z.object({
      responseCount: z.int(),
      questions: z.array(tally.extend({ questionId: id, text: z.string() })),
    }),
  },
  'GET /polls/:id/written-answers': {
    summary: 'The free text of each response, without its author or time',
    access: 'organizer',
    query: pageQuery,
    output: listOf(writtenAnswers),
  },
  'GET /sessions/:id/rating': { summary: "The caller's rating of a session", access: 'member', output: sessionRating },
  'PUT /sessions/:id/rating': {
    summary: 'Rates a session in the 14 days after its end. NOT_REGISTERED, NOT_RATABLE, POLL_NOT_OPEN, POLL_CLOSED',
    access: 'member',
    body: z.object({ value: wholeNumber(1, 5) }),
    output: sessionRating,
  },
  'GET /events/:id/ratings': {
    summary: 'The sessions that were rated, best first',
    access: 'organizer',
    output: listOf(ratedSession),
  },
} satisfies EndpointMap;
