import type { ComponentProps, ReactNode } from 'react';
import { PersonLine } from '@/components/networking/person-line';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { colors } from '@/styles/tokens';

interface Props {
  person: ComponentProps<typeof PersonLine>['person'] & { email: string; hasSignedIn?: boolean };
  /** Left out for someone who cannot be removed here. */
  onRemove?: () => unknown;
  /** Further `Fact`s. */
  children?: ReactNode;
}

/** An organizer, or someone on the staff or the waiting list. */
export function RemovablePerson({ person, onRemove, children }: Props): ReactNode {
  const { name, email, hasSignedIn } = person;
  return (
    <Card>
      <PersonLine person={person} detail={email}>
        {onRemove && (
          <IconButton icon="person-remove-outline" label={`Remove ${name}`} color={colors.danger} onPress={onRemove} />
        )}
      </PersonLine>
      {hasSignedIn === false && <Fact icon="time-outline">Has not signed in yet</Fact>}
      {children}
    </Card>
  );
}
