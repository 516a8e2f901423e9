import { type Domain, handle } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { unavailable } from '../../core/refusal';
import { Serialised } from '../../core/replies';
import { databaseAnswers } from './health';
import { openApiDocument } from './openapi';
import { presentChapter } from './public';

let openApi: Serialised<'GET /openapi.json'> | undefined;

export const chapterDomain: Domain = {
  handlers: [
    handle('GET /health', async ({ services }) => {
      if (!(await databaseAnswers(services.database))) throw unavailable('The database is not answering.');
      return { status: 'ok' as const };
    }),
    handle('GET /chapter', async ({ services }) => presentChapter(services.settings)),
    handle('GET /timezones', async () => wholeList([...Intl.supportedValuesOf('timeZone'), 'UTC'])),
    handle('GET /openapi.json', async () => (openApi ??= new Serialised('GET /openapi.json', openApiDocument()))),
  ],
};
