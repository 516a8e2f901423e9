import { expect, test } from 'vitest';
import { serverForFile } from '../../../testing';

const server = serverForFile();

test('a signal reaches every socket of a crowd that takes several slices, once', async () => {
  const event = await server.createEvent();
  const person = await server.attendee(event);
  const sockets = await Promise.all(Array.from({ length: 45 }, () => person.connect()));
  const heard = sockets.map((socket) => {
    const paths: string[] = [];
    return new Promise((resolve) =>
      socket.on('stale', (signal: { paths: string[] }) => {
        paths.push(...signal.paths);
        if (paths.includes('/me/registrations')) resolve(paths.filter((path) => path === '/notifications'));
      }),
    );
  });
  const body = { title: 'Lunch', body: 'On the terrace.' };
  await server.organizer.ok('POST /events/:id/announcements', { params: { id: event.id }, body });
  await server.organizer.ok('POST /checkins', { body: { qrToken: person.registration.qrToken } });
  expect(await Promise.all(heard)).toEqual(sockets.map(() => ['/notifications']));
  for (const socket of sockets) socket.close();
});
