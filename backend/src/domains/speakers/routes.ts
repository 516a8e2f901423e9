import { type Domain, handle } from '../../core/domain';
import {
  changeSpeaker,
  createSpeaker,
  deleteSpeaker,
  listSpeakers,
  presentSpeaker,
  removeOwnProfiles,
} from './profiles';
import { speakers } from './tables';

export const speakersDomain: Domain = {
  records: { speakers },
  beforeAccountDeleted: removeOwnProfiles,
  handlers: [
    handle('GET /events/:id/speakers', listSpeakers),
    handle('POST /events/:id/speakers', createSpeaker),
    handle('GET /speakers/:id', (request) => presentSpeaker(request, request.params.id)),
    handle('PATCH /speakers/:id', changeSpeaker),
    handle('DELETE /speakers/:id', deleteSpeaker),
  ],
};
