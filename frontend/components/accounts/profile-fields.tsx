import type { User } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { CheckField } from '@/components/form/check-field';
import { PictureField } from '@/components/form/picture-field';
import { SocialsField } from '@/components/form/socials-field';
import { TextField } from '@/components/form/text-field';
import { useMe } from '@/hooks/use-account';
import type { Form } from '@/hooks/use-form';

export type ContactValues = Record<'name' | 'title' | 'company' | 'phone', string>;
export type ProfileValues = ContactValues & Pick<User, 'photoUrl' | 'socials' | 'networkingVisible'>;

export function contactValues({ name, title, company, phone, phoneText }: User): ContactValues {
  return { name, title: title ?? '', company: company ?? '', phone: phoneText ?? phone ?? '' };
}

export function profileValues(user: User): ProfileValues {
  const { photoUrl, socials, networkingVisible } = user;
  return { ...contactValues(user), photoUrl, socials, networkingVisible };
}

/** The part of the profile that a registration confirms. */
export function ContactFields({ form }: { form: Pick<Form<ContactValues>, 'field'> }): ReactNode {
  const phoneHint = useMe().chapter.phoneRegion ? undefined : 'With the country code, such as +351.';
  return (
    <>
      <TextField label="Name" kind="name" autoComplete="name" {...form.field('name')} />
      <TextField label="Job title" {...form.field('title')} />
      <TextField label="Company" kind="name" {...form.field('company')} />
      <TextField label="Phone" kind="phone" autoComplete="tel" hint={phoneHint} {...form.field('phone')} />
    </>
  );
}

export function ProfileFields({ form }: { form: Form<ProfileValues> }): ReactNode {
  return (
    <>
      <PictureField label="Photo" shape="round" {...form.field('photoUrl')} />
      <ContactFields form={form} />
      <SocialsField {...form.nested('socials')} />
      <CheckField
        role="switch"
        label="Visible in networking"
        hint="Once you are checked in, attendees see your name, job and photo. Only your connections see how to reach you."
        {...form.field('networkingVisible')}
      />
    </>
  );
}
