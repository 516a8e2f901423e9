import { type Domain, handle } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { Serialised } from '../../core/replies';
import { openApiDocument } from './openapi';
import { presentChapter } from './public';

let openApi: Serialised<'GET /openapi.json'> | undefined;

export const chapterDomain: Domain = {
  handlers: [
    handle('GET /health', async () => ({ status: 'ok' })),
    handle('GET /chapter', async ({ services }) => presentChapter(services.settings)),
    handle('GET /timezones', async () => wholeList([...Intl.supportedValuesOf('timeZone'), 'UTC'])),
    handle('GET /openapi.json', async () => (openApi ??= new Serialised('GET /openapi.json', openApiDocument()))),
  ],
};
