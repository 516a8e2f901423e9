import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { Empty } from '@/components/ui/states';
import { replaceWith } from '@/utils/navigate';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen title="Not found">
      <Empty
        icon="compass-outline"
        title="This link leads nowhere"
        message="It may be mistyped or out of date."
        action={{ label: 'See events', onPress: () => replaceWith(links.events) }}
      />
    </Screen>
  );
}
