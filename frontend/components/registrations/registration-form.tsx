import type { Event } from '@event-companion/contract';
import { isAppPath, links } from '@event-companion/contract/shared/links';
import { type ReactNode, useState } from 'react';
import { contactValues } from '@/components/accounts/profile-fields';
import { CheckField } from '@/components/form/check-field';
import { FormScreen } from '@/components/form/form-screen';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useMe, useSaveProfile } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { useNow } from '@/hooks/use-now';
import { usePushPermission } from '@/hooks/use-push-permission';
import { type Outcome, useAskForPlace } from '@/hooks/use-registering';
import { useMyRegistration, useWaitingPosition } from '@/hooks/use-registrations';
import { toast } from '@/stores/toast';
import { takesRegistrations } from '@/utils/event-status';
import { goBack, returnTo } from '@/utils/navigate';
import { EventBrief } from './event-brief';
import { OwnDetails } from './own-details';
import { RegistrationFooter } from './registration-footer';

const FULL = new Error('Event is full.');

/** `next` is where to go afterwards, in place of the credential. */
export function RegistrationForm({ event, next }: { event: Event; next?: string }): ReactNode {
  const me = useMe();
  const now = useNow();
  const push = usePushPermission();
  const registration = useMyRegistration(event.id);
  const position = useWaitingPosition(event.id);
  const profile = useSaveProfile();
  const place = useAskForPlace(event.id);
  const details = useForm(contactValues(me), profile.error);
  const [consent, setConsent] = useState(false);

  // Once the box is ticked the form stays, so that it does not change under a person whose request is on its way.
  const nothingToAsk = Boolean(registration?.consentAt || position) || !takesRegistrations(event, now);
  if (nothingToAsk && !consent) {
    return (
      <Screen title="Registration" column="form" footer={<RegistrationFooter event={event} />}>
        <EventBrief event={event} />
        {registration && takesRegistrations(event, now) && (
          <Banner tone="positive" icon="checkmark-circle" title="You are registered" />
        )}
      </Screen>
    );
  }

  const isFull = !registration && (event.capacityLeft === 0 || place.error?.code === 'EVENT_FULL');
  const unsaved = details.dirty && JSON.stringify(details.values) !== JSON.stringify(contactValues(me));

  async function submit(): Promise<Outcome | undefined> {
    if (unsaved) {
      place.reset();
      const saved = await profile.run({ body: details.values });
      if (!saved) return undefined;
      details.set(contactValues(saved));
    } else profile.reset();
    return place.run({ consent, wait: isFull });
  }

  function done(outcome: Outcome): void {
    if ('position' in outcome) {
      toast(`You are number ${outcome.position} on the waiting list`);
      goBack();
    } else returnTo(next && isAppPath(next) ? next : links.credential(event.id));
    // Only now is there something to be told about.
    if (push.permission === 'undetermined') push.ask().catch(() => undefined);
  }

  // Ticking the box settles the refusal that asked for it.
  const refusal = profile.error ?? (consent && place.error?.fields.consent ? null : place.error);
  return (
    <FormScreen
      title="Registration"
      form={{ dirty: unsaved }}
      action={{ busy: profile.busy || place.busy, error: refusal ?? (isFull ? FULL : null) }}
      submitLabel={isFull ? 'Join the waiting list' : 'Confirm registration'}
      onSubmit={submit}
      onSaved={done}
    >
      <EventBrief event={event} />
      <OwnDetails form={details} />
      {isFull && (
        <Text>
          Places that come free go to the waiting list, in order. When your turn comes, you are registered and told.
        </Text>
      )}
      <CheckField
        label={me.chapter.consentText}
        value={consent}
        onChange={setConsent}
        error={consent ? undefined : place.error?.fields.consent}
      />
    </FormScreen>
  );
}
