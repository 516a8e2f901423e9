import type { SponsorPage } from '@event-companion/contract';
import { MAX_SPONSOR_LINKS } from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { PictureField } from '@/components/form/picture-field';
import { TextField } from '@/components/form/text-field';
import { Segmented } from '@/components/ui/choices';
import { Divider } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import { useIsOrganizer } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { useLogoLook, useSaveSponsor } from '@/hooks/use-sponsors';
import { toast } from '@/stores/toast';
import { goBack } from '@/utils/navigate';
import { BrochuresField, TextsField } from './list-fields';
import { SponsorPageBody } from './sponsor-page-body';
import { TierField } from './tier-field';

const VIEWS = [
  { value: 'edit', label: 'Edit' },
  { value: 'preview', label: 'Preview' },
] as const;

const filled = (texts: string[]): string[] => texts.filter((text) => text.trim() !== '');

function Section({ title, hint }: { title: string; hint?: string }): ReactNode {
  return (
    <>
      <Divider />
      <Heading>{title}</Heading>
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </>
  );
}

/** Adds a sponsor to an event, or edits the page given. */
export function SponsorForm({ eventId, page }: { eventId: string; page?: SponsorPage }): ReactNode {
  const isOrganizer = useIsOrganizer();
  const save = useSaveSponsor(eventId, page?.id);
  const [view, setView] = useState<'edit' | 'preview'>('edit');
  const form = useForm(
    {
      name: page?.name ?? '',
      tier: page?.tier ?? 'silver',
      logoUrl: page?.logoUrl ?? null,
      bannerUrl: page?.bannerUrl ?? null,
      tagline: page?.tagline ?? '',
      description: page?.description ?? '',
      booth: page?.booth ?? '',
      offer: page?.offer ?? '',
      offerUrl: page?.offerUrl ?? '',
      links: page?.links ?? [],
      brochures: page?.brochures ?? [],
      repEmails: page?.representatives?.map((person) => person.email) ?? [],
    },
    save.error,
  );
  const { values } = form;
  const logoLook = useLogoLook(values.logoUrl);

  function submit(): Promise<SponsorPage | undefined> {
    // Empty rows leave the form too, so that the server's messages stand beside the right ones.
    const lists = { links: filled(values.links), repEmails: filled(values.repEmails) };
    const { changes } = form;
    form.set(lists);
    setView('edit');
    if (!page) return save.run({ ...values, ...lists });
    return save.run({
      ...changes,
      links: changes.links && lists.links,
      repEmails: changes.repEmails && lists.repEmails,
    });
  }

  function saved(): void {
    toast(page ? 'Page saved' : 'Sponsor added');
    goBack();
  }

  return (
    <FormScreen
      title={page ? 'Edit sponsor page' : 'New sponsor'}
      form={form}
      action={save}
      onSubmit={submit}
      onSaved={saved}
    >
      <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'preview' ? (
        <SponsorPageBody
          preview
          page={{
            ...values,
            id: page?.id ?? '',
            eventId,
            logoLook,
            links: filled(values.links),
            sessions: page?.sessions ?? [],
          }}
        />
      ) : (
        <>
          <TextField label="Name" kind="name" {...form.field('name')} />
          {isOrganizer && <TierField {...form.field('tier')} />}
          <PictureField
            label="Logo"
            shape="logo"
            darkGround={logoLook?.needsDarkGround}
            hint="Any shape, SVG included. It is never cropped, and a white logo gets a dark ground."
            {...form.field('logoUrl')}
          />
          <PictureField
            label="Banner"
            shape="wide"
            hint="Shown three times as wide as it is high."
            {...form.field('bannerUrl')}
          />
          <TextField label="Tagline" {...form.field('tagline')} />
          <TextField label="Description" kind="paragraph" {...form.field('description')} />
          <TextField label="Booth" placeholder="Booth 3, main hall" {...form.field('booth')} />
          <Section title="Offer" />
          <TextField
            label="Offer"
            hint="Placements show it in place of the tagline, so keep it short."
            {...form.field('offer')}
          />
          <TextField label="Offer link" kind="link" placeholder="https://" {...form.field('offerUrl')} />
          <Section title="Links and brochures" />
          <TextsField
            noun="Link"
            kind="link"
            most={MAX_SPONSOR_LINKS}

            {...form.nested('links')}
          />
          <BrochuresField {...form.nested('brochures')} />
          {isOrganizer && (
            <>
              <Section
                title="Representatives"
                hint="By e-mail address. They edit this page and see its leads once they sign in with it. Removing one ends their access at once."
              />
              <TextsField
                noun="Representative"
                kind="email"

                {...form.nested('repEmails')}
              />
            </>
          )}
        </>
      )}
    </FormScreen>
  );
}
