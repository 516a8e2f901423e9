import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PhotoGrid } from '@/components/gallery/photo-grid';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function GalleryConsoleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <PhotoGrid eventId={id} editing />
    </OrganizersOnly>
  );
}
