import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RegistrationForm } from '@/components/registrations/registration-form';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function RegisterRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title="Registration" query={event}>
      {(data) => <RegistrationForm event={data} />}
    </ScreenFor>
  );
}
