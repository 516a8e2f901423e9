import type { SharedContact, SponsorBrand } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useState } from 'react';
import { Screen } from '@/components/shell/screen';
import { ROW_LOGO, SponsorLogo } from '@/components/sponsors/sponsor-logo';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useSharedContacts } from '@/hooks/use-leads';
import { deviceZone } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { ContactFields, ShareSheet } from './share-sheet';
import { WithdrawButton } from './withdraw-button';

function Entry({
  entry: { sponsor, eventTitle, shared, since },
  onAnswer,
}: {
  entry: SharedContact;
  onAnswer: () => void;
}): ReactNode {
  return (
    <Card outlined={!shared}>
      <Row gap="md">
        <SponsorLogo sponsor={sponsor} box={ROW_LOGO} />
        <Column gap="none" grow>
          <Text variant="heading">{sponsor.name}</Text>
          <Text variant="secondary">{eventTitle}</Text>
          <Text variant="secondary">
            {shared ? 'Shared' : 'Asked'} on {dayLabel(localDay(since, deviceZone(since)), 'long')}
          </Text>
        </Column>
      </Row>
      {shared && <ContactFields contact={shared} />}
      <Row wrap>
        <Button
          grow
          look="soft"
          label="View page"
          spokenLabel={`View page of ${sponsor.name}`}
          onPress={() => goTo(links.sponsor(sponsor.id))}
        />
        {shared ? (
          <WithdrawButton sponsor={sponsor} />
        ) : (
          <Button grow label="Answer" spokenLabel={`Answer ${sponsor.name}`} onPress={onAnswer} />
        )}
      </Row>
    </Card>
  );
}

export function SharedContacts(): ReactNode {
  const entries = useSharedContacts();
  const [answering, setAnswering] = useState<SponsorBrand>();
  return (
    <Screen title="Shared with sponsors" column="form" scroll={false}>
      <List
        query={entries}
        items={entries.data}
        keyExtractor={(entry) => entry.sponsor.id}
        renderItem={(entry) => <Entry entry={entry} onAnswer={() => setAnswering(entry.sponsor)} />}
        empty={{
          icon: 'ribbon-outline',
          title: 'No sponsor has your contact',
          message: 'A sponsor gets your details only when you tap Share my contact. Those you choose are listed here.',
        }}
      />
      {answering && <ShareSheet sponsor={answering} state="asked" onClose={() => setAnswering(undefined)} />}
    </Screen>
  );
}
