import { links } from '@event-companion/contract/shared/links';
import { fold, hasWords, searchWords } from '@event-companion/contract/shared/search';
import { type ReactNode, useState } from 'react';
import { AddButton } from '@/components/console/add-button';
import { SearchField } from '@/components/form/search-field';
import { Screen } from '@/components/shell/screen';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import type { EmptyProps } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useProgramme } from '@/hooks/use-sessions';
import { useSpeakers } from '@/hooks/use-speakers';
import { colors } from '@/styles/tokens';
import { goTo } from '@/utils/navigate';

/** An event's speakers. With `editing`, a row opens its form and speakers can be added. */
export function SpeakerList({ eventId, editing }: { eventId: string; editing?: boolean }): ReactNode {
  const query = useSpeakers(eventId);
  const programme = useProgramme(eventId).data ?? [];
  const [search, setSearch] = useState('');
  const talks = new Map<string, string[]>();
  for (const { title, speakers } of programme.filter(({ cancelled }) => !cancelled))
    for (const { id } of speakers) talks.set(id, [...(talks.get(id) ?? []), title]);
  const speakers = (query.data ?? []).map((speaker) => ({ ...speaker, text: fold(speaker.name) }));
  const words = searchWords(search);
  const add = (): void => goTo(`${links.eventConsole(eventId)}/speakers/new`);
  const none: EmptyProps = editing
    ? {
        icon: 'mic-outline',
        title: 'No speakers yet',
        message: 'Add them here. Importing a programme adds its speakers too.',
        action: { label: 'Add the first speaker', onPress: add },
      }
    : { icon: 'mic-outline', title: 'No speakers yet', message: 'They appear here once the organizers announce them.' };

  return (
    <Screen
      title="Speakers"
      scroll={false}
      actions={editing && <AddButton label="New speaker" onPress={add} />}
      pinned={speakers.length > 0 && <SearchField label="Search speakers" value={search} onChange={setSearch} />}
    >
      <List
        query={query}
        items={speakers.filter(({ text }) => hasWords(text, words))}
        keyExtractor={({ id }) => id}
        renderItem={({ id, name, photoUrl }) => (
          <Card
            label={editing ? `Edit ${name}` : name}
            onPress={() => goTo(editing ? links.editSpeaker(id) : links.speaker(id))}
          >
            <Row gap="md">
              <Avatar name={name} photoUrl={photoUrl} size={52} />
              <Column gap="none" grow>
                <Text variant="strong">{name}</Text>
                {talks.has(id) && (
                  <Text variant="secondary" numberOfLines={2}>
                    {talks.get(id)?.join(' · ')}
                  </Text>
                )}
              </Column>
              <Icon name="chevron-forward" color={colors.muted} />
            </Row>
          </Card>
        )}
        empty={
          speakers.length > 0
            ? { icon: 'search-outline', title: 'No speaker matches', message: 'Try part of the name.' }
            : none
        }
      />
    </Screen>
  );
}
