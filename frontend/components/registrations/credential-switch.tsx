import type { Registration } from '@event-companion/contract';
import { dateRange } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, layout, radius, space } from '@/styles/tokens';
import { isUsable } from '@/utils/event-status';

interface Props {
  all: Registration[];
  shown: Registration;
  onChange: (eventId: string) => void;
}

/** The event's name at the head of the credential. With several credentials, it opens the list of them. */
export function CredentialSwitch({ all, shown, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const title = (
    <Text variant="label" centered numberOfLines={2} style={styles.title}>
      {shown.event.title}
    </Text>
  );
  if (all.length < 2) return title;

  function choose(eventId: string): void {
    setOpen(false);
    onChange(eventId);
  }

  return (
    <>
      <Touchable
        label={`${shown.event.title}, switch event`}
        onPress={() => setOpen(true)}
        style={[styles.row, styles.opener]}
      >
        {title}
        <Icon name="chevron-down" />
      </Touchable>
      {open && (
        <Sheet title="My credentials" onClose={() => setOpen(false)}>
          <Column gap="xs" role="radiogroup" aria-label="Event">
            {all.map((registration) => {
              const { event } = registration;
              const chosen = registration === shown;
              const detail = `${dateRange(event, event)}${isUsable(registration) ? '' : ' · Cancelled'}`;
              return (
                <Touchable
                  key={event.id}
                  role="radio"
                  aria-checked={chosen}
                  label={`${event.title}, ${detail}`}
                  onPress={() => choose(event.id)}
                  style={[styles.row, styles.option, chosen && styles.chosen]}
                >
                  <Column gap="none" grow>
                    <Text variant="strong">{event.title}</Text>
                    <Text variant="secondary">{detail}</Text>
                  </Column>
                  {chosen && <Icon name="checkmark" size={22} />}
                </Touchable>
              );
            })}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  row: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
  opener: { justifyContent: 'center', marginTop: -space.xs, paddingVertical: space.xs, backgroundColor: colors.mint },
  option: { paddingVertical: space.sm },
  chosen: { backgroundColor: colors.mint },
});
