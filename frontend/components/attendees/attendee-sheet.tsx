import type { Attendee, Event, RegistrationType } from '@event-companion/contract';
import { dayAndTime } from '@event-companion/contract/shared/local-time';
import { TYPE_LABELS } from '@event-companion/contract/shared/registration-types';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/choices';
import { Fact } from '@/components/ui/fact';
import { Column, Row } from '@/components/ui/layout';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Sheet } from '@/components/ui/sheet';
import { Heading, Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { useAttendeeChange, useStaff } from '@/hooks/use-attendees';
import { routeUrl } from '@/services/api';
import { openFile } from '@/services/files';
import { toast } from '@/stores/toast';
import { dotted } from '@/utils/format';

interface Props {
  attendee: Attendee;
  event: Event;
  onClose: () => void;
  /** Cancelling asks first, which cannot be done from an open sheet. */
  onCancel: () => void;
}

const TYPES = [null, ...(Object.keys(TYPE_LABELS) as RegistrationType[])];

function Actions({ attendee, event, onClose, onCancel }: Props): ReactNode {
  const { id, userId, name, email, status, chosenType } = attendee;
  const staff = useStaff(event.id).data;
  const retype = useAttendeeChange('PATCH /registrations/:id', event.id, 'inline');
  const appoint = useAttendeeChange('POST /events/:id/staff', event.id, 'inline');
  const print = useAction(openFile, { errors: 'inline' });

  function finish(message: string): void {
    onClose();
    toast(message);
  }

  async function choose(type: RegistrationType | null): Promise<void> {
    if (type === chosenType || retype.busy) return;
    if (await retype.run({ params: { id }, body: { type } }))
      finish(`The type of ${name} is now ${type ?? 'automatic'}.`);
  }

  async function makeStaff(): Promise<void> {
    if (await appoint.run({ params: { id: event.id }, body: { email } })) finish(`${name} can now check people in.`);
  }

  return (
    <>
      <Column gap="sm">
        <Heading variant="label" level={3}>
          Type on the credential
        </Heading>
        <Row wrap role="radiogroup" aria-label="Type on the credential">
          {TYPES.map((type) => (
            <Chip
              key={String(type)}
              role="radio"
              label={type ? TYPE_LABELS[type] : 'Automatic'}
              selected={type === chosenType}
              onPress={() => choose(type)}
            />
          ))}
        </Row>
        <Text variant="secondary">
          Automatic follows whether they speak, represent a sponsor or are staff. A type gives no rights.
        </Text>
      </Column>
      <ErrorBanner error={retype.error ?? appoint.error ?? print.error} />
      <MenuGroup>
        <MenuRow
          icon="print-outline"
          title="Print credential"
          busy={print.busy}
          onPress={() =>
            print.run({
              url: routeUrl('GET /registrations/:id/credential.pdf', { params: { id } }),
              name: `Credential ${name}.pdf`,
            })
          }
        />
        {!staff?.some((member) => member.userId === userId) && (
          <MenuRow icon="shield-checkmark-outline" title="Appoint as staff" busy={appoint.busy} onPress={makeStaff} />
        )}
        {status === 'registered' && (
          <MenuRow destructive icon="close-circle-outline" title="Cancel registration" onPress={onCancel} />
        )}
      </MenuGroup>
      {status === 'checked_in' && (
        <Text variant="secondary">To cancel this registration, first undo its check-in at the door.</Text>
      )}
    </>
  );
}

export function AttendeeSheet(props: Props): ReactNode {
  const { attendee, event, onClose } = props;
  const { name, email, title, company, type, status, createdAt, checkedInAt, hasSignedIn } = attendee;
  const work = dotted(title, company);
  return (
    <Sheet title={name} onClose={onClose}>
      <Column gap="xs">
        {work ? <Fact icon="briefcase-outline">{work}</Fact> : null}
        <Fact icon="mail-outline">{email}</Fact>
        <Fact icon="ticket-outline">{`${TYPE_LABELS[type]} · registered ${dayAndTime(createdAt, event)}`}</Fact>
        {checkedInAt ? <Fact icon="checkmark-circle">{`Checked in ${dayAndTime(checkedInAt, event)}`}</Fact> : null}
        {!hasSignedIn && <Fact icon="time-outline">Has not signed in with this address yet</Fact>}
      </Column>
      {status === 'cancelled' ? (
        <Text>This registration is cancelled. They can register again themselves, or come as a walk-in.</Text>
      ) : (
        <Actions {...props} />
      )}
    </Sheet>
  );
}
