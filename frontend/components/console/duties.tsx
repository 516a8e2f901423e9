import type { User } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icon';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { useMe } from '@/hooks/use-account';
import { goTo } from '@/utils/navigate';

type Duty = User['duties'][number];

const KINDS: Record<Duty['kind'], { icon: IconName; title: (duty: Duty) => string; link: (id: string) => string }> = {
  staff: { icon: 'scan-outline', title: () => 'Check-in and attendance', link: links.eventConsole },
  speaker: { icon: 'mic-outline', title: () => 'My speaker page and questions', link: links.speaker },
  sponsor: {
    icon: 'ribbon-outline',
    title: (duty) => `${duty.subjectName}: leads and page`,
    link: links.sponsorWorkspace,
  },
};

/** What the person does at events as staff, speaker or sponsor representative. */
export function Duties(): ReactNode {
  return (
    <MenuGroup title="Your roles">
      {useMe().duties.map((duty) => {
        const { icon, title, link } = KINDS[duty.kind];
        return (
          <MenuRow
            key={duty.subjectId}
            icon={icon}
            title={title(duty)}
            subtitle={duty.eventTitle}
            onPress={() => goTo(link(duty.subjectId))}
          />
        );
      })}
    </MenuGroup>
  );
}
