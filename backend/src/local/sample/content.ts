import { type Scene, uploadLeaflet, uploadScene } from './artwork';
import type { Congress } from './congress';

const GALLERY: Scene[] = ['skyline', 'foyer', 'hall', 'foyer', 'hall', 'hall'];

async function postNews({ stage, params, organizer }: Congress): Promise<string> {
  const [hall, foyer] = await Promise.all([uploadScene(organizer, 'hall', 1), uploadScene(organizer, 'foyer', 2)]);
  const post = (title: string, body: string, imageUrl?: string): Promise<{ id: string }> =>
    organizer.call('POST /events/:id/news', { params, body: { title, body, imageUrl } });

  stage.on(-30);
  await organizer.call('POST /news', {
    body: {
      title: 'The mentoring scheme is open',
      body: 'Twenty senior members have each offered an hour a month. Write to the board to be matched with one.',
      imageUrl: foyer,
    },
  });
  stage.on(-8);
  await organizer.call('POST /news', {
    body: { title: 'We are now 500 members', body: 'Thank you to everyone who brought a colleague along this year.' },
  });
  stage.on(-38);
  await post(
    'The programme is out',
    'Three tracks over two days. Workshops have few seats, so reserve yours in the agenda.',
    hall,
  );
  stage.on(-2);
  await post(
    'Getting here',
    'Take tram 4 to Riverside. Doors open at 08:00, and your credential works without a connection.',
  );
  stage.minutesAgo(12);
  return (await post('Keynote reading list', 'The studies that the opening keynote cited are now under Resources.')).id;
}

async function shareResources({ stage, params, organizer }: Congress): Promise<string> {
  const guide = await uploadLeaflet(organizer, 'Venue guide', [
    'Hall A and the atrium are on the ground floor. Rooms 2, 3 and 4 are one floor up, by the stairs or the lift.',
    'The cloakroom and the quiet room are beside the entrance.',
  ]);
  let id = '';
  for (const [index, body] of (
    [
      { title: 'Venue guide', kind: 'file', url: guide },
      { title: 'Code of conduct', kind: 'link', url: 'https://example.org/conduct' },
      { title: 'Keynote reading list and data set', kind: 'link', url: 'https://example.org/keynote' },
    ] as const
  ).entries()) {
    stage.on(index - 3);
    ({ id } = await organizer.call('POST /events/:id/resources', { params, body }));
  }
  return id;
}

export async function publishContent(congress: Congress): Promise<{ newsId: string; resourceId: string }> {
  const { stage, params, organizer } = congress;
  const photos = await Promise.all(GALLERY.map((scene, index) => uploadScene(organizer, scene, index + 7)));
  for (const [index, url] of photos.entries()) {
    stage.on(0, '08:10', index * 17);
    await organizer.call('POST /events/:id/photos', { params, body: { url } });
  }
  stage.minutesAgo(20);
  await organizer.call('POST /events/:id/announcements', {
    params,
    body: { title: 'The reception is on the terrace', body: 'Join us from 17:30. Bring your credential and a coat.' },
  });
  return { newsId: await postNews(congress), resourceId: await shareResources(congress) };
}
