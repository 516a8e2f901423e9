import type { Event } from '@event-companion/contract';
import { isAppPath, links } from '@event-companion/contract/shared/links';
import { timeSpan } from '@event-companion/contract/shared/local-time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { jobLine } from '@/components/accounts/profile-header';
import { CheckField } from '@/components/form/check-field';
import { FormScreen } from '@/components/form/form-screen';
import { FactTile } from '@/components/ui/fact';
import { useMe } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { useRegister } from '@/hooks/use-registrations';
import { replaceWith } from '@/utils/navigate';

export function RegistrationForm({ event }: { event: Event }): ReactNode {
  const me = useMe();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const register = useRegister(event.id);
  const form = useForm({ consent: false }, register.error);
  return (
    <FormScreen
      title="Registration"
      form={{ dirty: false }}
      action={register}
      submitLabel="Confirm registration"
      onSubmit={() => register.run({ params: { id: event.id }, body: { consent: form.values.consent as true } })}
      onSaved={() => replaceWith(next && isAppPath(next) ? next : links.credential(event.id))}
    >
      <FactTile label={timeSpan(event, event)} value={event.title} />
      <FactTile label={jobLine(me) || me.email} value={me.name} />
      <CheckField label={me.chapter.consentText} {...form.field('consent')} />
    </FormScreen>
  );
}
