import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { createEvent, openApp, person } from './support/app';

test('a member registers and sees their credential, with the token in the keychain alone', async () => {
  const event = await createEvent();
  await openApp(`/events/${event.id}`, await person('Ana Díaz'));
  fireEvent.press(await screen.findByRole('button', { name: 'Register' }));
  fireEvent.press(await screen.findByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Confirm registration' }));
  expect(await screen.findByLabelText('Credential QR code')).toBeTruthy();

  const token = await SecureStore.getItemAsync('auth-token');
  expect(token).toHaveLength(43);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test('a token that the keychain kept over a reinstall signs nobody in', async () => {
  await SecureStore.setItemAsync('auth-token', (await person('Ana Díaz')).token);
  await openApp('/');
  expect(await screen.findByRole('button', { name: 'Attendee' })).toBeTruthy();
});
