import type { SystemNotices } from './types';

const onShow = new Set<Notification>();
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
    const notice = new Notification(title, { body, tag: id });
    onShow.add(notice);
    notice.onclose = () => onShow.delete(notice);
    notice.onclick = () => {
      notice.close();
      window.focus();
      tapped?.(target, id);
    };
  },
  async clear() {
    for (const notice of onShow) notice.close();
  },
  async onTap(handler) {
    tapped = handler;
    return () => void (tapped === handler && (tapped = undefined));
  },
};
