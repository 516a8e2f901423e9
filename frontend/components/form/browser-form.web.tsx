import { type KeyboardEvent, type ReactNode, useEffect, useRef } from 'react';
import type { BrowserFormProps } from './browser-form';

export function BrowserForm({ onSubmit, refusal, children }: BrowserFormProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const message = refusal && frame.current?.querySelector('[role=alert]');
    if (!message) return;
    message.scrollIntoView({ block: 'center' });
    message.parentElement?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus({ preventScroll: true });
  }, [refusal]);

  function submitOnEnter(event: KeyboardEvent): void {
    const { key, target, currentTarget, nativeEvent } = event;
    // React also hands us the keys of a sheet that the form opened, which lies elsewhere in the page.
    const inOwnField = target instanceof HTMLInputElement && currentTarget.contains(target);
    if (key !== 'Enter' || nativeEvent.isComposing || !inOwnField) return;
    event.preventDefault();
    onSubmit();
  }

  // Captured, since a TextInput stops its keys from bubbling.
  return (
    <div ref={frame} onKeyDownCapture={submitOnEnter} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
