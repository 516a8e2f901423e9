import type { SystemNotices } from './types';

let tapped: ((target: string, id: string) => void) | undefined;

export const systemNotices: SystemNotices = {
  async permission() {
    // Without the API there is nothing to ask for, and pushes show inside the page alone.
    if (typeof Notification === 'undefined') return 'granted';
    const { state } = await navigator.permissions.query({ name: 'notifications' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  ask: () => Notification.requestPermission(),
  async show({ id, title, body, target }) {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      tapped?.(target, id);
    };
  },
  async onTap(handler) {
    tapped = handler;
    return () => void (tapped === handler && (tapped = undefined));
  },
};
