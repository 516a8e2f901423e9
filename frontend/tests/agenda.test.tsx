import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createEvent, hoursFromNow, openApp, organizer, person } from './support/app';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function openAgenda(width: number, rooms: string[]) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } });
  const [event, olivia, ana] = [await createEvent(), await organizer(), await person('Ana Díaz')];
  const times = { startsAt: hoursFromNow(25), endsAt: hoursFromNow(26) };
  for (const room of rooms)
    await olivia.call(
      'POST /events/:id/sessions',
      { id: event.id },
      { title: `Talk in ${room}`, room, seats: 2, ...times },
    );
  await ana.call('POST /events/:id/registrations', { id: event.id }, { consent: true });
  await openApp(`/events/${event.id}/agenda`, ana);
  return async (): Promise<string[]> =>
    (await ana.call('GET /me/agenda')).items[0].entries.map(
      ({ session }: { session: { room: string } }) => session.room,
    );
}

test('on a phone, an attendee reserves, swaps on a clash and cancels in Session detail', async () => {
  const roomsHeld = await openAgenda(390, ['Hall', 'Roof']);
  await press('Reserve Talk in Hall');
  await screen.findByText('Clashes');
  expect(await roomsHeld()).toEqual(['Hall']);

  await press('Reserve Talk in Roof');
  await screen.findByText('Clashes with Talk in Hall');
  await press('Swap');
  await screen.findByRole('button', { name: 'Cancel Talk in Roof' });
  expect(await roomsHeld()).toEqual(['Roof']);

  fireEvent.press(screen.getByRole('link', { name: /^Talk in Roof/ }));
  await press('Cancel reservation');
  await screen.findByRole('button', { name: 'Reserve' });
  expect(await roomsHeld()).toEqual([]);
});

test('on a tablet, the timetable draws the rooms that are scrolled to, and reserves from a cell', async () => {
  const roomsHeld = await openAgenda(1024, [...'ABCDEFGHIJ']);
  const layout = { width: 900, height: 600 };
  fireEvent(await screen.findByTestId('timetable-panel'), 'layout', { nativeEvent: { layout } });
  await screen.findByText('Talk in A');
  expect(screen.queryByText('Talk in J')).toBeNull();

  fireEvent.scroll(screen.getByTestId('timetable-rooms'), { nativeEvent: { contentOffset: { x: 1200, y: 0 } } });
  await press(/^Talk in J/);
  expect(screen.queryByText('Talk in A')).toBeNull();
  await press('Reserve Talk in J');
  await screen.findByRole('button', { name: 'Cancel Talk in J' });
  expect(await roomsHeld()).toEqual(['J']);
});
