import type { SponsorPage } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { type ReactNode, useEffect } from 'react';
import { ShareFooter } from '@/components/leads/share-footer';
import { Screen } from '@/components/shell/screen';
import { Button, IconButton } from '@/components/ui/button';
import { countTouch } from '@/stores/sponsor-touches';
import { goTo } from '@/utils/navigate';
import { SponsorPageBody } from './sponsor-page-body';

export function SponsorDetail({ page, boothCode }: { page: SponsorPage; boothCode?: string }): ReactNode {
  const { id, can } = page;
  useEffect(() => countTouch(id, 'visits'), [id]);
  return (
    <Screen
      title="Sponsor"
      actions={
        can.edit && (
          <IconButton icon="create-outline" label="Edit page" onPress={() => goTo(`${links.sponsor(id)}/edit`)} />
        )
      }
      footer={
        can.seeLeads ? (
          <Button
            large
            icon="people-outline"
            label="Leads and results"
            onPress={() => goTo(links.sponsorWorkspace(id))}
          />
        ) : (
          <ShareFooter sponsor={page} boothCode={boothCode} />
        )
      }
    >
      <SponsorPageBody page={page} />
    </Screen>
  );
}
