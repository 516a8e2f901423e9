import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { Profiler, type ReactNode, useState } from 'react';
import { BackHandler, DeviceEventEmitter, Linking, Platform, ScrollView, TextInput, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { TextField } from '@/components/form/text-field';
import { CrashGuard } from '@/components/shell/crash-guard';
import { KeyboardRoom } from '@/components/ui/keyboard-room';
import { OverlayHost } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { loadLibrary } from '@/services/push/load-library';
import { signIn } from '@/stores/account';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { openApp, organizer, person } from './support/app';

const onAndroid = Platform.OS === 'android';
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

function Host({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <OverlayHost>{children}</OverlayHost>
    </SafeAreaInsetsContext>
  );
}

/** Android's Back button, or the escape gesture and the header's button on iOS. */
function goBack(overlayTitle?: string) {
  if (onAndroid) act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else if (overlayTitle) fireEvent(screen.getByRole('heading', { name: overlayTitle }), 'accessibilityEscape');
  else fireEvent.press(screen.getByRole('button', { name: 'Back' }));
}

test('Back closes a question, then the sheet under it, then asks before it leaves a changed form', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await openApp('/console/events/new', await organizer());
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Congress');
  await press(/^Time zone/);
  expect(screen.queryByLabelText('Title')).toBeNull();

  let answer!: Promise<boolean>;
  act(() => void (answer = confirm({ title: 'Over the sheet?', message: 'It is.', yes: 'Yes' })));
  act(() => toast('Over both'));
  expect(screen.getByText('Over both')).toBeTruthy();
  expect(screen.queryByRole('heading', { name: 'Time zone' })).toBeNull();
  goBack('Over the sheet?');
  expect(await answer).toBe(false);
  goBack('Time zone');

  goBack();
  await screen.findByText('Discard your changes?');
  goBack('Discard your changes?');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Congress');
  goBack();
  await press('Discard');
  await waitFor(() => expect(screen.queryByDisplayValue('Congress', { includeHiddenElements: true })).toBeNull());
  expect(exitApp).not.toHaveBeenCalled();
});

test('a refused form leads to its first wrong field, and each error goes when its own field is edited', async () => {
  await openApp('/profile/edit', await person('Ana Díaz'));
  const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
  for (const number of [1, 2]) {
    await press('Add a link');
    type(`Network ${number}`, 'Blog');
    type(`Link ${number}`, 'not a link');
  }

  // Jest lays nothing out, so each field's frame is given a place by its label.
  const tops: Record<string, number> = { Name: 200, 'Link 1': 700, 'Link 2': 900 };
  const page = screen.UNSAFE_getAllByType(ScrollView).findLast(({ props }) => props.innerViewRef)!;
  const content = (page.props.innerViewRef.current = {});
  const measure = jest.mocked(View.prototype.measureLayout).mockImplementation(function (this: View, from, done, fail) {
    const top = tops[(this.props.children as { props?: { children: string } }[])[0]?.props?.children ?? ''];
    return top && from === content ? done(0, top, 0, 0) : fail?.();
  });
  const [scrollTo, focus] = [jest.mocked(page.instance.scrollTo), jest.mocked(TextInput.prototype.focus)];
  async function expectLedTo(label: string) {
    scrollTo.mockClear();
    await press('Save');
    await waitFor(() => expect(scrollTo.mock.calls).toEqual([[{ y: tops[label]! - 16 }]]));
    expect((focus.mock.contexts.at(-1) as TextInput).props['aria-label']).toBe(label);
  }
  const wrong = () => Object.keys(tops).filter((label) => screen.getByLabelText(label).props['aria-invalid']);

  await expectLedTo('Link 1');
  type('Network 1', 'Site');
  expect(wrong()).toEqual(['Link 1', 'Link 2']);
  type('Link 1', 'example.org');
  expect(wrong()).toEqual(['Link 2']);
  await expectLedTo('Link 2');
  type('Name', '');
  await expectLedTo('Name');
  await press('Remove link 2');
  type('Name', 'Ana');
  expect(screen.queryAllByRole('alert')).toEqual([]);
  measure.mockReset();
});

test('a field in a sheet is never handed its old text after a keystroke, and still follows its owner', () => {
  const drawn: string[] = [];
  function Form() {
    const [text, setText] = useState('');
    const note = () => void drawn.push(screen.queryByLabelText('Name')?.props.value);
    return (
      <Sheet title="Add" onClose={() => undefined}>
        <Profiler id="field" onRender={(_, phase) => phase !== 'mount' && note()}>
          <TextField label="Name" value={text} onChange={(typed) => setText(typed.slice(0, 2))} />
        </Profiler>
      </Sheet>
    );
  }
  render(<Form />, { wrapper: Host });
  fireEvent.changeText(screen.getByLabelText('Name'), 'An');
  expect(drawn[0]).toBe('An');
  expect(drawn).not.toContain('');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('An');
});

test('a crash in a sheet stays with what opened it', () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function Broken(): ReactNode {
    throw new Error('Broken');
  }
  render(
    <Host>
      <Text>The rest</Text>
      <CrashGuard silent>
        <Sheet title="Broken" onClose={() => undefined}>
          <Broken />
        </Sheet>
      </CrashGuard>
    </Host>,
  );
  reported.mockRestore();
  expect(screen.getByText('The rest')).toBeTruthy();
});

test('the room made for the keyboard is all given back', async () => {
  const report = (name: string, screenY: number) =>
    act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenX: 0, screenY, width: 390, height: 0 } }));
  render(<KeyboardRoom testID="room" />);
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(async () => screen.getByTestId('room').props.onLayout({ persist() {}, nativeEvent: { layout } }));

  await report(onAndroid ? 'keyboardDidShow' : 'keyboardWillShow', 500);
  expect(screen.getByTestId('room')).toHaveStyle({ paddingBottom: 344 });
  // Android sends the height between its status and navigation bars.
  await (onAndroid ? report('keyboardDidHide', 772) : report('keyboardWillHide', 844));
  expect(screen.getByTestId('room')).toHaveStyle({ paddingBottom: 0 });
});

test('Expo Go on Android never loads the notifications library', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  expect(await loadLibrary().then(Boolean, () => false)).toBe(!onAndroid);
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
});

describe('a link that waits for sign-in', () => {
  const listening = jest.mocked(Linking.addEventListener);
  const follow = (url: string) => act(async () => listening.mock.calls.forEach(([, listener]) => listener({ url })));
  const title = (name: string | RegExp) => screen.findByRole('heading', { name });

  test.each(['starts the app', 'comes while the app is open'])('opens over the tabs when it %s', async (when) => {
    listening.mockClear();
    const ana = await person('Ana Díaz');
    await openApp(when === 'starts the app' ? '/certificates' : '/');
    await screen.findByRole('button', { name: 'Attendee' });
    if (when !== 'starts the app') await follow('eventcompanion://certificates');
    await signIn(ana.email);
    await title(/certificates/i);

    await follow('eventcompanion://profile/blocked');
    await title(/^Blocked/);
    goBack();
    await title(/certificates/i);
    goBack();
    await screen.findByRole('radio', { name: 'Upcoming' });
  });
});
