import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { useApiAction, useApiQuery } from '@/hooks/use-api';
import { useOpenFile } from '@/hooks/use-files';
import { routeUrl } from '@/services/api';
import { confirm } from '@/stores/confirm';

const QUESTION = {
  title: 'Replace the address?',
  message: 'Calendars that use the old one stop updating.',
  yes: 'Replace',
};

export default function CalendarRoute(): ReactNode {
  const file = useOpenFile();
  const feed = useApiQuery('GET /me/calendar-feed', {});
  const revoke = useApiAction('DELETE /me/calendar-feed', { refresh: ['/me/calendar-feed'] });
  return (
    <Screen title="Calendar" column="form">
      <Button
        label="Download my agenda"
        busy={file.busy}
        onPress={() => file.run({ url: routeUrl('GET /me/agenda.ics', {}), name: 'agenda.ics' })}
      />
      <Heading>Private feed</Heading>
      <Text variant="secondary">
        Subscribe to this address in your calendar. Anyone who has it can read your agenda.
      </Text>
      <Loaded query={feed}>{({ url }) => <Text selectable>{url}</Text>}</Loaded>
      <Button
        look="destructive"
        label="Replace the address"
        busy={revoke.busy}
        onPress={async () => (await confirm(QUESTION)) && revoke.run({})}
      />
    </Screen>
  );
}
