import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  /** Names the action, as "Cancel event". */
  yes: string;
  no?: string;
  destructive?: boolean;
}

export const useConfirm = create<{ open: (Question & { answer: (yes: boolean) => void }) | undefined }>(() => ({
  open: undefined,
}));

/** Asks in the app's one confirm dialog. */
export function confirm(question: Question): Promise<boolean> {
  useConfirm.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useConfirm.setState({ open: undefined });
      resolve(yes);
    }
    useConfirm.setState({ open: { ...question, answer } });
  });
}

/** Asks before typed text is thrown away. `what` follows "Discard your". */
export function confirmDiscard(what: string, message = 'It has not been sent.'): Promise<boolean> {
  return confirm({ title: `Discard your ${what}?`, message, yes: 'Discard', no: 'Keep editing', destructive: true });
}
