import type { SponsorPage } from '@event-companion/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen, ScreenFor } from '@/components/shell/screen';
import { Empty } from '@/components/ui/states';
import { useSponsor } from '@/hooks/use-sponsors';

interface Props {
  title: string;
  needs: keyof SponsorPage['can'];
  children: (page: SponsorPage) => ReactNode;
}

/** A screen of the route's sponsor that is for its team. It closes as soon as the person is no longer on it. */
export function SponsorTeamScreen({ title, needs, children }: Props): ReactNode {
  const sponsor = useSponsor(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title={title} query={sponsor}>
      {(page) =>
        page.can[needs] ? (
          children(page)
        ) : (
          <Screen title={title}>
            <Empty
              icon="lock-closed-outline"
              title="For this sponsor's representatives"
              message="An organizer names them by e-mail address."
            />
          </Screen>
        )
      }
    </ScreenFor>
  );
}
