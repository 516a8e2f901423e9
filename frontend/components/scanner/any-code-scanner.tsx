import { readCode } from '@event-companion/contract/shared/codes';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAnyCode } from '@/hooks/use-any-code';
import { goTo } from '@/utils/navigate';
import { CodeEntry } from './code-entry';
import { Scanner } from './scanner';
import { VerdictBanner } from './verdict-banner';

/** The attendee's scanner. `linked` is the code of a link that opened it, as when a phone's own camera reads a poster. */
export function AnyCodeScanner({ linked }: { linked?: string }): ReactNode {
  const { verdict, busy, act } = useAnyCode();
  // Connecting shares contact details, and anyone can send a link, so a code that may be a person's waits for a tap.
  const needsTap = linked !== undefined && ['credential', 'short'].includes(readCode(linked).kind);
  const [tapped, setTapped] = useState(false);
  // Someone who came by a link has scanned already, and should not be asked for the camera.
  const [scanning, setScanning] = useState(linked === undefined);
  const actOnLink = useEffectEvent((code: string) => void act(code));
  useEffect(() => void (linked !== undefined && !needsTap && actOnLink(linked)), [linked, needsTap]);

  const next = verdict?.next;
  return (
    <Screen title="Scan a code" tabBar={false} column="form">
      <Column gap="sm">
        {scanning && <Scanner onCode={act} />}
        {needsTap && !tapped ? (
          <Banner
            tone="tag"
            icon="people-outline"
            title="Use the code in this link?"
            message="If it is from someone's credential, you connect with them and they see your contact details."
          >
            <Button label="Use this code" busy={busy} onPress={() => act(linked).then(() => setTapped(true))} />
          </Banner>
        ) : (
          (scanning || verdict || busy) && (
            <VerdictBanner
              verdict={verdict}
              busy={busy}
              prompt="Scan or type a code"
              action={next && { label: next.label, onPress: () => goTo(next.path) }}
            />
          )
        )}
        {!scanning && (
          <Button look="secondary" icon="scan-outline" label="Scan another code" onPress={() => setScanning(true)} />
        )}
      </Column>
      <Text variant="secondary">
        A credential connects you with its holder, and you see each other&apos;s contact details. A room&apos;s code
        records your attendance. A booth&apos;s code opens the sponsor&apos;s page.
      </Text>
      <CodeEntry onCode={act} busy={busy} />
    </Screen>
  );
}
