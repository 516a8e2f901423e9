import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';

const server = serverForFile();

async function scene() {
  const [event, sender] = [await server.createEvent(), await server.signIn('Nora Vik')];
  const body = {
    eventId: event.id,
    company: 'Nordvek',
    contactName: 'Nora Vik',
    email: sender.email,
    phone: '+1 202 555 0123',
    message: 'Gold, please. Nora Vik',
  };
  const enquiry = await sender.ok('POST /enquiries', { body });
  return { sender, body, enquiry, params: { id: enquiry.id }, at: { params: { id: event.id } } };
}

test('an enquiry is made once, tells the organizers, and shows its sender the status but no notes', async () => {
  const { sender, body, enquiry, params, at } = await scene();
  expect(enquiry).toMatchObject({ status: 'new', phone: '+12025550123' });
  expect(await sender.call('POST /enquiries', { body })).toMatchObject({ status: 200, body: params });
  expect(
    (await server.organizer.ok('GET /notifications')).items.filter(({ target }) => target.includes(enquiry.id)),
  ).toHaveLength(1);
  expect((await sender.call('POST /enquiries', { body: { ...body, phone: '12' } })).body.fields).toHaveProperty(
    'phone',
  );
  await server.organizer.ok('PATCH /enquiries/:id', { params, body: { status: 'contacted', notes: 'Offer 10% off' } });
  expect((await sender.ok('GET /events/:id/enquiries/mine', at)).items).toEqual([{ ...enquiry, status: 'contacted' }]);
});

test('Make sponsor pressed five times at once makes one page, with the contact as representative', async () => {
  const { sender, params, at } = await scene();
  await Promise.all(
    Array.from({ length: 5 }, () =>
      server.organizer.ok('POST /enquiries/:id/sponsor', { params, body: { tier: 'gold' } }),
    ),
  );
  expect((await sender.ok('GET /events/:id/sponsors', at)).items).toMatchObject([
    { name: 'Nordvek', repUserIds: [sender.id] },
  ]);
});

test('deleting the account wipes the contact details and keeps the enquiry', async () => {
  const { sender, params } = await scene();
  await sender.ok('DELETE /me');
  const left = await server.organizer.ok('GET /enquiries/:id', { params });
  expect(left).toMatchObject({ company: 'Nordvek', email: '', phone: null });
  expect(JSON.stringify(left)).not.toContain('Nora');
});
