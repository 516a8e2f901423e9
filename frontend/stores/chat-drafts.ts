import { create } from 'zustand';
import { onSignOut } from './account';

/** A message that the server has not confirmed. */
export interface Unsent {
  /** Stays the same when it is sent again, so that a lost receipt makes no duplicate. */
  clientId: string;
  text: string;
  /** Why it failed. Without one it is on its way. */
  problem?: string;
}

interface ChatDraft {
  text: string;
  /** Newest first. */
  unsent: Unsent[];
}

const BLANK: ChatDraft = { text: '', unsent: [] };

/** What was typed in each chat, so that leaving the screen loses nothing. It is never sent by itself. */
const useDrafts = create<Record<string, ChatDraft>>(() => ({}));

onSignOut(() => useDrafts.setState({}, true));

export function useChatDraft(connectionId: string): ChatDraft {
  return useDrafts((drafts) => drafts[connectionId] ?? BLANK);
}

export function changeDraft(connectionId: string, change: (draft: ChatDraft) => Partial<ChatDraft>): void {
  useDrafts.setState((drafts) => {
    const draft = drafts[connectionId] ?? BLANK;
    return { [connectionId]: { ...draft, ...change(draft) } };
  });
}

/** What is typed and not yet sent counts as one. */
export function countUnsentMessages(drafts = useDrafts.getState()): number {
  return Object.values(drafts).reduce((sum, { text, unsent }) => sum + unsent.length + (text.trim() ? 1 : 0), 0);
}

export function useHasUnsentMessages(): boolean {
  return useDrafts((drafts) => countUnsentMessages(drafts) > 0);
}

export function dropUnsent(connectionId: string, { clientId }: Unsent): void {
  changeDraft(connectionId, ({ unsent }) => ({ unsent: unsent.filter((one) => one.clientId !== clientId) }));
}

/** Does nothing if the message has turned up meanwhile. */
export function failUnsent(connectionId: string, failed: Unsent): void {
  changeDraft(connectionId, ({ unsent }) => ({
    unsent: unsent.map((one) => (one.clientId === failed.clientId ? failed : one)),
  }));
}
