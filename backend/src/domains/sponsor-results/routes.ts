import { type Domain, handle } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { countTouches } from './count-touches';
import { compareSponsors, readResults } from './read-results';
import { makeReport } from './report';

export const sponsorResultsDomain: Domain = {
  handlers: [
    handle('POST /sponsor-touches', countTouches),
    handle('GET /sponsors/:id/results', (request) => readResults(request, request.event, request.params.id)),
    handle('GET /sponsors/:id/report.pdf', makeReport),
    handle('GET /events/:id/sponsor-results', async (request) =>
      wholeList(await compareSponsors(request, request.event.id)),
    ),
  ],
};
