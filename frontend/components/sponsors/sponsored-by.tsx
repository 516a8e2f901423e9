import type { Sponsor } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useSponsors } from '@/hooks/use-sponsors';
import { colors } from '@/styles/tokens';
import { goTo } from '@/utils/navigate';
import { ROW_LOGO, SponsorLogo } from './sponsor-logo';
import { useSighting } from './use-sighting';

const NOT_LOADED = { name: '…', logoUrl: null, logoLook: null };

function Credit({
  sponsorId,
  sponsor = NOT_LOADED,
}: {
  sponsorId: string;
  sponsor?: Pick<Sponsor, 'name' | 'logoUrl' | 'logoLook'>;
}): ReactNode {
  return (
    <Card label={`Sponsored by ${sponsor.name}`} onPress={() => goTo(links.sponsor(sponsorId))}>
      <Row gap="md">
        <SponsorLogo sponsor={sponsor} box={ROW_LOGO} />
        <Column gap="none" grow>
          <Text variant="label">Sponsored by</Text>
          <Text variant="strong" numberOfLines={1}>
            {sponsor.name}
          </Text>
        </Column>
        <Icon name="chevron-forward" color={colors.muted} />
      </Row>
    </Card>
  );
}

function CountedCredit({ sponsor }: { sponsor: Sponsor }): ReactNode {
  const ref = useSighting(sponsor.id);
  return (
    <View ref={ref} collapsable={false}>
      <Credit sponsorId={sponsor.id} sponsor={sponsor} />
    </View>
  );
}

/** A session's sponsor. It takes its room at once, so the screen does not move when the sponsors load. */
export function SponsoredBy({ eventId, sponsorId }: { eventId: string; sponsorId: string }): ReactNode {
  const { data, error } = useSponsors(eventId);
  const sponsor = data?.find(({ id }) => id === sponsorId);
  if (sponsor) return <CountedCredit sponsor={sponsor} />;
  return data || error ? null : <Credit sponsorId={sponsorId} />;
}
