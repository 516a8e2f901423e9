import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';
import { useEvent } from '@/hooks/use-events';

const EVENT_TOOL = /^\/console\/events\/([^/]+)\/./;

function EventTitle({ id }: { id: string }): ReactNode {
  return (
    <Text variant="label" numberOfLines={1}>
      {useEvent(id).data?.title ?? ' '}
    </Text>
  );
}

/** Over the title of a console tool, the event that it works on. */
export function ManagedEvent(): ReactNode {
  const id = EVENT_TOOL.exec(usePathname())?.[1];
  return id ? <EventTitle id={id} /> : null;
}
