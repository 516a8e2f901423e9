import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { jobLine, ProfileHeader } from '@/components/accounts/profile-header';
import { SignOutRow } from '@/components/accounts/sign-out-row';
import { Screen } from '@/components/shell/screen';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { useMe } from '@/hooks/use-account';
import { goTo } from '@/utils/navigate';

export default function ProfileRoute(): ReactNode {
  const me = useMe();
  return (
    <Screen title="Profile" column="form">
      <ProfileHeader name={me.name} photoUrl={me.photoUrl} subtitle={jobLine(me)} />
      <MenuGroup>
        <MenuRow icon="create-outline" title="Edit profile" onPress={() => goTo('/profile/edit')} />
        <MenuRow icon="school-outline" title="Certificates" onPress={() => goTo(links.certificates)} />
        <MenuRow icon="alarm-outline" title="Reminders and calendar" onPress={() => goTo(links.calendar)} />
      </MenuGroup>
      <MenuGroup title="Privacy">
        <MenuRow icon="ribbon-outline" title="Shared with sponsors" onPress={() => goTo('/profile/shared-contacts')} />
        <MenuRow icon="ban-outline" title="Blocked people" onPress={() => goTo('/profile/blocked')} />
      </MenuGroup>
      <MenuGroup title="Account">
        <SignOutRow />
        <MenuRow destructive icon="trash-outline" title="Delete account" onPress={() => goTo('/profile/delete')} />
      </MenuGroup>
    </Screen>
  );
}
