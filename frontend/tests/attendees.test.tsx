import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openFile } from '@/services/files';
import { createEvent, openApp, organizer, person } from './support/app';

jest.mock('@/services/files', () => ({ openFile: jest.fn(async () => undefined), wipeFiles: jest.fn() }));

test("an organizer prints someone's credential and cancels their registration", async () => {
  const [event, ana] = [await createEvent(), await person('Ana Díaz')];
  const { id } = await ana.call('POST /events/:id/registrations', { id: event.id }, { consent: true });
  await openApp(`/console/events/${event.id}/attendees`, await organizer());

  fireEvent.press(await screen.findByRole('button', { name: /^Ana Díaz, .*Expected$/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Print credential' }));
  await waitFor(() =>
    expect(openFile).toHaveBeenCalledWith({
      url: expect.stringContaining(`/registrations/${id}/credential.pdf`),
      name: 'Credential Ana Díaz.pdf',
    }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Cancel registration' }));
  await screen.findByText('Cancel the registration of Ana Díaz?');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel registration' }));
  expect(await screen.findByRole('radio', { name: 'Cancelled · 1' })).toBeTruthy();
  expect((await ana.call('GET /me/registrations')).items).toMatchObject([{ status: 'cancelled' }]);
});
