import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RegistrationForm } from '@/components/registrations/registration-form';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function RegisterRoute(): ReactNode {
  const { id, next } = useLocalSearchParams<{ id: string; next?: string }>();
  const event = useEvent(id);
  return (
    <ScreenFor title="Registration" query={event}>
      {(data) => <RegistrationForm event={data} next={next} />}
    </ScreenFor>
  );
}
