import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { id, instant, listOf, pageQuery, requiredText } from '../fields';

const question = z.object({
  id,
  sessionId: id,
  sessionTitle: z.string(),
  text: z.string(),
  answer: z.string().nullable(),
  /** Null once the account is deleted, like `askerName`. */
  userId: id.nullable(),
  askerName: z.string().nullable(),
  hidden: z.boolean(),
  createdAt: instant,
  canAnswer: z.boolean(),
  canHide: z.boolean(),
});
export type Question = z.output<typeof question>;

export const questionEndpoints = {
  'GET /sessions/:id/questions': {
    summary: "A session's questions, latest first. Hidden ones are listed for organizers only",
    access: 'member',
    query: pageQuery,
    output: listOf(question),
  },
  'GET /speakers/:id/questions': {
    summary: "The questions in all of a speaker's sessions, latest first",
    access: 'member',
    query: pageQuery,
    output: listOf(question),
  },
  'POST /sessions/:id/questions': {
    summary: 'Asks the speakers a question. NOT_REGISTERED, NO_QUESTIONS',
    access: 'member',
    body: z.object({ text: requiredText(300, 'Write your question.') }),
    status: 201,
    output: question,
  },
  'PUT /questions/:id/answer': {
    summary: "Answers a question, as one of the session's speakers or an organizer",
    access: 'member',
    body: z.object({ answer: requiredText(2000, 'Write your answer.') }),
    output: question,
  },
  'PATCH /questions/:id': {
    summary: 'Hides a question, or shows it again',
    access: 'organizer',
    body: z.object({ hidden: z.boolean() }),
    output: question,
  },
} satisfies EndpointMap;
