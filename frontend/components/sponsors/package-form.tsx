import type { SponsorPackage } from '@event-companion/contract';
import { type Tier, TIER_NAMES } from '@event-companion/contract/shared/sponsorship';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { useForm } from '@/hooks/use-form';
import { useRemovePackage, useSavePackage } from '@/hooks/use-sponsors';
import { confirm } from '@/stores/confirm';
import { goBack } from '@/utils/navigate';

export function PackageForm({
  eventId,
  tier,
  offered,
}: {
  eventId: string;
  tier: Tier;
  offered?: SponsorPackage;
}): ReactNode {
  const save = useSavePackage(eventId);
  const remove = useRemovePackage(eventId);
  const form = useForm(
    {
      price: offered?.price ?? '',
      places: String(offered?.places ?? ''),
      benefits: offered?.benefits.join('\n') ?? '',
    },
    save.error,
  );
  const params = { id: eventId };
  const benefits = form.values.benefits.split('\n').filter((line) => line.trim() !== '');

  async function stopOffering(): Promise<void> {
    const question = {
      title: `Stop offering ${TIER_NAMES[tier]}?`,
      message: 'Its price and benefits are deleted. Sponsors in this tier stay.',
      yes: 'Stop offering',
      destructive: true,
    };
    if ((await confirm(question)) && (await remove.run({ params, query: { tier } }))) goBack();
  }

  return (
    <FormScreen
      title={`${TIER_NAMES[tier]} package`}
      form={form}
      action={save}
      onSubmit={() => save.run({ params, body: { ...form.values, tier, benefits } })}
    >
      <TextField
        label="Price"
        hint='As it should read, such as "€4,000 plus VAT" or "On request".'
        {...form.field('price')}
      />
      <TextField
        label="Places"
        kind="number"
        hint="Leave empty for no limit. Each sponsor in this tier takes one."
        {...form.field('places')}
      />
      <TextField label="Benefits" kind="paragraph" hint="One on each line." {...form.field('benefits')} />
      {offered && (
        <Button look="destructive" label="Stop offering this package" busy={remove.busy} onPress={stopOffering} />
      )}
    </FormScreen>
  );
}
