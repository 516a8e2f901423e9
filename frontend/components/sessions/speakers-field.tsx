import type { ReactNode } from 'react';
import { SelectField } from '@/components/form/select-field';
import { Button, IconButton } from '@/components/ui/button';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { FieldState } from '@/hooks/use-form';
import { useSpeakers } from '@/hooks/use-speakers';
import { links } from '@event-companion/contract/shared/links';
import { goTo } from '@/utils/navigate';

interface Props extends FieldState<string[]> {
  eventId: string;
  /** Names to show until the event's speakers have loaded. */
  known: { id: string; name: string }[];
}

export function SpeakersField({ eventId, known, value, onChange, error }: Props): ReactNode {
  const speakers = useSpeakers(eventId);
  const all = speakers.data ?? known;
  return (
    <Column gap="xs">
      <SelectField
        label="Speakers"
        placeholder="Add a speaker"
        error={error ?? (speakers.data ? undefined : speakers.error?.message)}
        options={all.filter(({ id }) => !value.includes(id)).map(({ id, name }) => ({ value: id, label: name }))}
        value=""
        onChange={(id) => onChange([...value, id])}
      />
      {value.map((id) => {
        const name = all.find((speaker) => speaker.id === id)?.name ?? 'Deleted speaker';
        return (
          <Row key={id}>
            <Avatar name={name} size={32} />
            <Column grow>
              <Text>{name}</Text>
            </Column>
            <IconButton
              icon="close"
              label={`Remove ${name}`}
              onPress={() => onChange(value.filter((other) => other !== id))}
            />
          </Row>
        );
      })}
      <Row>
        <Button
          look="quiet"
          icon="add"
          label="New speaker"
          onPress={() => goTo(`${links.eventConsole(eventId)}/speakers/new`)}
        />
      </Row>
    </Column>
  );
}
