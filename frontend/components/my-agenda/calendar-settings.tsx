import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApiAction, useApiQuery } from '@/hooks/use-api';
import { useOpenFile } from '@/hooks/use-files';
import { routeUrl } from '@/services/api';
import { openLink } from '@/services/open-link';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { colors, radius, space } from '@/styles/tokens';

const QUESTION = {
  title: 'Replace the address?',
  message: 'The old address stops working at once, and calendars that use it stop updating.',
  yes: 'Replace',
  destructive: true,
};

async function copy(url: string): Promise<void> {
  if (!(await setStringAsync(url))) throw new Error('It could not be copied. Select the address and copy it.');
  toast('Address copied');
}

function FeedAddress({ url }: { url: string }): ReactNode {
  const copying = useAction(copy);
  const subscribing = useAction(openLink);
  const revoke = useApiAction('DELETE /me/calendar-feed', {
    refresh: ['/me/calendar-feed'],
    onSuccess: () => toast('The old address no longer works'),
  });
  return (
    <>
      <Text selectable variant="secondary" testID="feed-address" style={styles.address}>
        {url}
      </Text>
      <Row wrap>
        {/* Android's own calendar takes no subscriptions. */}
        {Platform.OS !== 'android' && (
          <Button
            grow
            icon="calendar-outline"
            label="Subscribe"
            onPress={() => subscribing.run(url.replace(/^https?/, 'webcal'))}
          />
        )}
        <Button grow look="secondary" icon="copy-outline" label="Copy address" onPress={() => copying.run(url)} />
      </Row>
      <Text variant="secondary">Anyone who has the address can read your agenda. If it gets out, replace it.</Text>
      <Button
        look="destructive"
        label="Replace the address"
        busy={revoke.busy}
        onPress={async () => (await confirm(QUESTION)) && revoke.run({})}
      />
    </>
  );
}

export function CalendarSettings(): ReactNode {
  const file = useOpenFile();
  const feed = useApiQuery('GET /me/calendar-feed', {});
  return (
    <>
      <Card>
        <Text variant="strong">A private feed</Text>
        <Text variant="secondary">
          Add this address to your calendar once, and it follows your agenda. Some calendars look only once a day, so
          check the app for late changes.
        </Text>
        <Loaded query={feed}>{({ url }) => <FeedAddress url={url} />}</Loaded>
      </Card>
      <Card>
        <Text variant="strong">A file</Text>
        <Text variant="secondary">Your sessions as they are now, to import into any calendar.</Text>
        <Button
          look="secondary"
          icon="download-outline"
          label="Download .ics"
          busy={file.busy}
          onPress={() => file.run({ url: routeUrl('GET /me/agenda.ics', {}), name: 'my-agenda.ics' })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  address: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.recessed, color: colors.text },
});
