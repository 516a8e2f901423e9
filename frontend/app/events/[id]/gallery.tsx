import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PhotoGrid } from '@/components/gallery/photo-grid';

export default function GalleryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PhotoGrid eventId={id} />;
}
