import type { Event } from '@event-companion/contract';
import { readCode } from '@event-companion/contract/shared/codes';
import { fold, hasWords, searchWords } from '@event-companion/contract/shared/search';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';
import { SearchField } from '@/components/form/search-field';
import { Scanner } from '@/components/scanner/scanner';
import { VerdictBanner } from '@/components/scanner/verdict-banner';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { NotLoaded } from '@/components/ui/states';
import { useIsOrganizer } from '@/hooks/use-account';
import { type Match, useDoor, useDoorSearch, useDoorStatus, useUndo } from '@/hooks/use-door';
import { useStrayTyping } from '@/hooks/use-stray-typing';
import { useVerdict } from '@/hooks/use-verdict';
import { useWide } from '@/hooks/use-wide';
import { hasRealKeyboard } from '@/services/browser';
import { liveSocket } from '@/services/live';
import { refresh } from '@/services/query-client';
import { confirm } from '@/stores/confirm';
import { admit, type Shown } from '@/stores/door-scans';
import { toast } from '@/stores/toast';
import { space } from '@/styles/tokens';
import { codeIn, searchIn } from '@/utils/door-box';
import type { DoorVerdict } from '@/utils/door-verdicts';
import { DoorActivity, DoorCount, ListState, PrintDoorList, UnsavedListWarning } from './door-activity';
import { SearchResults } from './search-results';
import { SeenBanner, SeenSheet } from './seen-offline';
import { type WalkInDraft, WalkInSheet } from './walk-in-sheet';

const NO_DRAFT: WalkInDraft = { name: '', email: '', company: '' };
const CLOSED: Partial<Record<Event['status'], string>> = {
  draft: 'This event is a draft',
  cancelled: 'This event is cancelled',
};

/** The door: a camera that stays open, the verdict, and one box for everything that the camera cannot do. */
export function CheckInDesk({ event }: { event: Event }): ReactNode {
  const wide = useWide();
  const { height } = useWindowDimensions();
  const isOrganizer = useIsOrganizer();
  const door = useDoor(event.id);
  const status = useDoorStatus(event.id);
  const { verdict, busy, decide, show } = useVerdict<DoorVerdict>();
  const [text, setText] = useState('');
  const [sheet, setSheet] = useState<'walk-in' | 'seen'>();
  const [draft, setDraft] = useState(NO_DRAFT);
  const query = searchIn(text);
  const search = useDoorSearch(event.id, query);
  const undo = useUndo(event.id, () => {
    show(undefined);
    toast('Undone');
  });

  // A hand scanner types wherever the cursor is, so it returns to the box after each person or stray click.
  const box = useRef<TextInput>(null);
  useEffect(() => {
    if (wide && !sheet && hasRealKeyboard()) box.current?.focus();
  }, [wide, sheet, verdict]);
  useStrayTyping(() => box.current?.focus());

  async function answer(shown: Shown): Promise<void> {
    await decide(() => admit(event, shown));
    // The socket tells every door, but it may be down while requests still get through.
    if (!liveSocket()) void refresh(`/events/${event.id}/door`);
  }

  function pick(shown: Shown): void {
    setText('');
    Keyboard.dismiss();
    void answer(shown);
  }

  /** Enter uses a code, and never checks anyone in by name. "Margaret" has the shape of a short code too. */
  function submit(typed: string): void {
    const code = codeIn(typed);
    const named = search.matches.some(({ name }) => hasWords(fold(name), searchWords(typed)));
    if (!code || (named && readCode(code).kind === 'short')) return;
    setText('');
    void answer({ code });
  }

  async function undoMatch({ id, name }: Match): Promise<void> {
    const question = {
      title: 'Undo this check-in?',
      message: `${name} will count as not arrived.`,
      yes: 'Undo check-in',
    };
    if (await confirm(question)) await undo.run({ registrationId: id });
  }

  function openWalkIn(): void {
    if (query && !draft.name && !draft.email)
      setDraft({ ...draft, ...(query.includes('@') ? { email: query } : { name: query }) });
    setSheet('walk-in');
  }

  if (status.error?.isDenial)
    return (
      <Screen title="Check-in">
        <NotLoaded query={status} />
      </Screen>
    );

  // On a phone the matches need the camera's room, above the keyboard.
  const cameraAway = !wide && query !== '';
  const closed = CLOSED[event.status];
  const toUndo = verdict?.undo;
  return (
    <Screen title="Check-in" tabBar={false} column="full" actions={<DoorCount door={door} status={status} />}>
      <View style={wide ? styles.sideBySide : styles.stacked}>
        <Column gap={wide ? 'md' : 'none'} style={[wide ? styles.half : styles.edgeToEdge, cameraAway && styles.away]}>
          <Scanner
            onCode={(code) => answer({ code })}
            paused={sheet !== undefined || cameraAway}
            fallback="You can search by name or type the code instead."
            style={[{ minHeight: Math.max(180, height * (wide ? 0.55 : 0.38)) }, !wide && styles.square]}
          />
          <VerdictBanner
            verdict={verdict}
            busy={busy}
            prompt="Scan a credential, or search"
            action={toUndo && { label: 'Undo', busy: undo.busy, onPress: () => undo.run(toUndo) }}
            style={!wide && styles.square}
          />
        </Column>
        <Column style={wide && styles.half}>
          {closed ? <Banner title={closed} message="Nobody can check in until an organizer publishes it." /> : null}
          <SearchField
            label="Name, e-mail, company or code"
            value={text}
            onChange={setText}
            ref={box}
            maxLength={undefined}
            blurOnSubmit={false}
            onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
          />
          {query ? (
            <SearchResults
              event={event}
              text={query}
              search={search}
              seen={door.seen}
              onAdmit={pick}
              onUndo={undoMatch}
            />
          ) : (
            <>
              <SeenBanner door={door} onReview={() => setSheet('seen')} />
              <UnsavedListWarning door={door} />
              <DoorActivity event={event} door={door} status={status} rows={wide ? 6 : 3} />
            </>
          )}
          <Button look="secondary" icon="person-add-outline" label="Add a walk-in" onPress={openWalkIn} />
          <ListState event={event} door={door} />
          {isOrganizer && <PrintDoorList event={event} />}
        </Column>
      </View>
      {sheet === 'seen' && <SeenSheet event={event} door={door} onClose={() => setSheet(undefined)} />}
      {sheet === 'walk-in' && (
        <WalkInSheet
          event={event}
          draft={draft}
          onClose={(typed) => {
            setDraft(typed);
            setSheet(undefined);
          }}
          onAdmitted={(admitted) => {
            setDraft(NO_DRAFT);
            setSheet(undefined);
            setText('');
            show(admitted);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 14 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  half: { flex: 1, minWidth: 0 },
  edgeToEdge: { marginHorizontal: -space.lg, marginTop: -14 },
  square: { borderRadius: 0 },
  away: { display: 'none' },
});
