import { endpoints } from '@event-companion/contract';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';

const server = serverForFile();

test('the OpenAPI document describes every endpoint, and answers 304 when unchanged', async () => {
  const { body, headers } = await server.stranger.call('GET /openapi.json');
  const paths = body.paths as Record<string, object>;
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(Object.keys(endpoints).length);
  expect(paths['/events']).toHaveProperty(
    ['post', 'requestBody', 'content', 'application/json', 'schema', 'required'],
    expect.arrayContaining(['title']),
  );
  expect(
    (await server.stranger.call('GET /openapi.json', { headers: { 'if-none-match': headers.get('etag')! } })).status,
  ).toBe(304);
});
