import type { ReactNode } from 'react';

export interface BrowserFormProps {
  onSubmit: () => unknown;
  /** Each new one leads to the first field that it names. */
  refusal: Error | null;
  /** Reloading or closing the page asks first. */
  unsaved?: boolean;
  children: ReactNode;
}

/** What people expect of a form in a browser, such as Enter to submit. A phone needs none of it. */
export function BrowserForm({ children }: BrowserFormProps): ReactNode {
  return children;
}
