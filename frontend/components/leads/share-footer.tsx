import type { SponsorBrand } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useSharedContacts } from '@/hooks/use-leads';
import { useIsFocused } from '@/services/navigation';
import { colors } from '@/styles/tokens';
import { ShareSheet } from './share-sheet';
import { WithdrawButton } from './withdraw-button';

/** The foot of a sponsor's page. Reached by a booth code, it opens ready to share. */
export function ShareFooter({ sponsor, boothCode }: { sponsor: SponsorBrand; boothCode?: string }): ReactNode {
  const entry = useSharedContacts().data?.find((item) => item.sponsor.id === sponsor.id);
  const [open, setOpen] = useState(Boolean(boothCode));
  const focused = useIsFocused();
  const state = entry ? (entry.shared ? 'shared' : 'asked') : 'new';
  return (
    <>
      {state === 'asked' && <Banner tone="tag" icon="scan-outline" title={`${sponsor.name} asks for your contact`} />}
      {state === 'shared' && (
        <Row>
          <Icon name="checkmark-circle" size={22} color={colors.success} />
          <Column grow>
            <Text role="status" variant="control" color={colors.success}>
              You shared your contact
            </Text>
          </Column>
          <WithdrawButton sponsor={sponsor} />
        </Row>
      )}
      <Button
        large
        look={state === 'shared' ? 'secondary' : 'main'}
        icon="person-add-outline"
        label="Share my contact"
        onPress={() => setOpen(true)}
      />
      {open && focused && (
        <ShareSheet sponsor={sponsor} state={state} boothCode={boothCode} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
