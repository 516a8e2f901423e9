import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProgrammeImportScreen } from '@/components/sessions/programme-import';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function ImportProgrammeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <ProgrammeImportScreen eventId={id} />
    </OrganizersOnly>
  );
}
