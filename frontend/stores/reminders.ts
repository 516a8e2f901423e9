import { create } from 'zustand';
import { readSaved, writeSaved } from '@/services/saved-data';
import { onSignOut } from './account';

const SAVED_KEY = 'reminders';

export interface ReminderChoice {
  enabled: boolean;
  minutesBefore: number;
}

const DEFAULT: ReminderChoice = { enabled: true, minutesBefore: 10 };

/** The person's choice on this device. It is undefined until read, so that the default never overrules it. */
export const useReminderStore = create<{ choice: ReminderChoice | undefined }>(() => ({ choice: undefined }));

onSignOut(() => useReminderStore.setState({ choice: undefined }));

export async function restoreReminderChoice(): Promise<void> {
  const saved = await readSaved<ReminderChoice>(SAVED_KEY);
  useReminderStore.setState(({ choice }) => ({ choice: choice ?? saved ?? DEFAULT }));
}

export function chooseReminders(change: Partial<ReminderChoice>): void {
  const choice = { ...DEFAULT, ...useReminderStore.getState().choice, ...change };
  useReminderStore.setState({ choice });
  void writeSaved(SAVED_KEY, choice, 'keep');
}
