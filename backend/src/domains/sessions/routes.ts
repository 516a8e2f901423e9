import { type Domain, handle } from '../../core/domain';
import { exportProgramme } from './export-programme';
import { importProgramme } from './import';
import { presentSession, readFullSessions, readProgramme } from './programme';
import { changeSession, createSession, impactOf, readSession } from './save-session';
import { readSeatCounts } from './seat-counts';
import { sessions } from './tables';

const savesNothing = { inTransaction: false } as const;

export const sessionsDomain: Domain = {
  records: { sessions },
  handlers: [
    handle('GET /events/:id/sessions', (request) => readFullSessions(request, request.event.id)),
    handle('GET /events/:id/programme', async (request) => (await readProgramme(request, request.event.id)).outline),
    handle(
      'GET /events/:id/programme/descriptions',
      async (request) => (await readProgramme(request, request.event.id)).descriptions,
    ),
    handle('GET /events/:id/seats', ({ db, event }) => readSeatCounts(db, event.id)),
    handle('POST /events/:id/sessions', createSession),
    handle('POST /events/:id/sessions/check', (request) => impactOf(request), savesNothing),
    handle('POST /events/:id/sessions/import', importProgramme, { inTransaction: false }),
    handle('GET /events/:id/sessions.csv', (request) => exportProgramme(request, request.event, 'csv')),
    handle('GET /events/:id/sessions.xlsx', (request) => exportProgramme(request, request.event, 'xlsx')),
    handle('GET /sessions/:id', async (request) => presentSession(await readSession(request, request.params.id))),
    handle('PATCH /sessions/:id', changeSession),
    handle(
      'POST /sessions/:id/check',
      async (request) => impactOf(request, await readSession(request, request.params.id)),
      savesNothing,
    ),
  ],
};
