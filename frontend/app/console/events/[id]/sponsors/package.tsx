import { TIERS } from '@event-companion/contract/shared/sponsorship';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { PackageForm } from '@/components/sponsors/package-form';
import { usePackages } from '@/hooks/use-sponsors';

export default function PackageRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string; tier?: string }>();
  const tier = TIERS.find((name) => name === params.tier) ?? TIERS[0];
  const packages = usePackages(params.id);
  return (
    <OrganizersOnly>
      <ScreenFor title="Package" query={packages}>
        {(items) => <PackageForm eventId={params.id} tier={tier} offered={items.find((item) => item.tier === tier)} />}
      </ScreenFor>
    </OrganizersOnly>
  );
}
