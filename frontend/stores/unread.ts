import { create } from 'zustand';
import { onSignOut } from './account';

/** The shell's badges. Background work fills them, so that they cost the first screen no call. */
export const useUnread = create(() => ({ notifications: 0, chats: 0 }));

onSignOut(() => useUnread.setState(useUnread.getInitialState()));
