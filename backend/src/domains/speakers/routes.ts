import { eq, sql } from 'drizzle-orm';
import { type Domain, handle } from '../../core/domain';
import { sessionSpeakers } from '../sessions/tables';
import {
  changeSpeaker,
  createSpeaker,
  deleteSpeaker,
  listSpeakers,
  presentSpeaker,
  removeOwnProfiles,
} from './profiles';
import { answerQuestion, askQuestion, hideQuestion, listQuestions } from './questions';
import { questions, speakers } from './tables';

export const speakersDomain: Domain = {
  records: { speakers, questions },
  beforeAccountDeleted: removeOwnProfiles,
  handlers: [
    handle('GET /events/:id/speakers', listSpeakers),
    handle('POST /events/:id/speakers', createSpeaker),
    handle('GET /speakers/:id', (request) => presentSpeaker(request, request.params.id)),
    handle('PATCH /speakers/:id', changeSpeaker),
    handle('DELETE /speakers/:id', deleteSpeaker),
    handle('GET /sessions/:id/questions', (request) =>
      listQuestions(request, eq(questions.sessionId, request.params.id), request.query.cursor),
    ),
    handle('GET /speakers/:id/questions', (request) => {
      const theirs = sql`(select session_id from ${sessionSpeakers} where speaker_id = ${request.params.id})`;
      return listQuestions(request, sql`${questions.sessionId} in ${theirs}`, request.query.cursor);
    }),
    handle('POST /sessions/:id/questions', askQuestion),
    handle('PUT /questions/:id/answer', answerQuestion),
    handle('PATCH /questions/:id', hideQuestion),
  ],
};
