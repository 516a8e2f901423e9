import type { SponsorPackage } from '@event-companion/contract';
import { TIER_NAMES } from '@event-companion/contract/shared/sponsorship';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Row } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import { counted } from '@/utils/format';

export function placesText(placesLeft: number): string {
  return placesLeft === 0 ? 'No places left' : `${counted(placesLeft, 'place')} left`;
}

export function PackageCard({
  offered: { tier, price, benefits, placesLeft },
}: {
  offered: SponsorPackage;
}): ReactNode {
  return (
    <Card outlined>
      <Row wrap style={styles.head}>
        <Heading level={3}>{TIER_NAMES[tier]}</Heading>
        {placesLeft !== null && <Badge tone={placesLeft === 0 ? 'alert' : 'warning'} label={placesText(placesLeft)} />}
      </Row>
      <Text variant="title">{price}</Text>
      {benefits.map((benefit, index) => (
        <Fact key={index} icon="checkmark">
          {benefit}
        </Fact>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ head: { justifyContent: 'space-between' } });
