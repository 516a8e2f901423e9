import { create } from 'zustand';

interface Toast {
  message: string;
  detail?: string;
  kind: 'done' | 'problem';
  /** Makes the toast a button. */
  onPress?: () => void;
}

export const useToast = create<{ current: Toast | undefined }>(() => ({ current: undefined }));

export function toast(message: string, onPress?: () => void): void {
  useToast.setState({ current: { message, kind: 'done', onPress } });
}

export function toastPush({ title, body }: { title: string; body: string }, onPress: () => void): void {
  useToast.setState({ current: { message: title, detail: body, kind: 'done', onPress } });
}

export function toastProblem(error: unknown, onPress?: () => void): void {
  const message = error instanceof Error ? error.message : String(error);
  useToast.setState({ current: { message, kind: 'problem', onPress } });
}
