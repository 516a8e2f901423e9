import { type Tier, TIER_NAMES, TIERS } from '@event-companion/contract/shared/sponsorship';
import type { ReactNode } from 'react';
import { FieldFrame, type FieldLabels } from '@/components/form/field-frame';
import { Chips } from '@/components/ui/choices';
import type { FieldState } from '@/hooks/use-form';

const OPTIONS = TIERS.map((value) => ({ value, label: TIER_NAMES[value] }));

export function TierField({ value, onChange, hint, error }: FieldState<Tier> & Pick<FieldLabels, 'hint'>): ReactNode {
  return (
    <FieldFrame label="Tier" hint={hint} error={error}>
      <Chips label="Tier" options={OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
