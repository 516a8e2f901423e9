import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MyAgendaScreen } from '@/components/my-agenda/my-agenda-screen';

export default function MyAgendaRoute(): ReactNode {
  const { event } = useLocalSearchParams<{ event?: string }>();
  return <MyAgendaScreen eventId={event} onEventChange={(id) => router.setParams({ event: id })} />;
}
