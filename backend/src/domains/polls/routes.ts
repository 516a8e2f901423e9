import { eq } from 'drizzle-orm';
import { type Domain, handle } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { ownRating, ratedSessions, rateSession } from './ratings';
import { readPoll, readPolls } from './read-polls';
import { respond } from './respond';
import { pollResults, writtenAnswers } from './results';
import { changePoll, createPoll, deletePoll } from './save-poll';
import { polls } from './tables';

export const pollsDomain: Domain = {
  records: { polls },
  handlers: [
    handle('GET /events/:id/polls', async (request) =>
      wholeList(await readPolls(request, eq(polls.eventId, request.event.id))),
    ),
    handle('POST /events/:id/polls', createPoll),
    handle('GET /polls/:id', (request) => readPoll(request, request.params.id)),
    handle('PATCH /polls/:id', changePoll),
    handle('DELETE /polls/:id', deletePoll),
    handle('POST /polls/:id/responses', respond),
    handle('GET /polls/:id/results', pollResults),
    handle('GET /polls/:id/written-answers', writtenAnswers),
    handle('GET /sessions/:id/rating', ownRating),
    handle('PUT /sessions/:id/rating', rateSession),
    handle('GET /events/:id/ratings', ratedSessions),
  ],
};
