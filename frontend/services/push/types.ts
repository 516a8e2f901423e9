export interface Push {
  id: string;
  title: string;
  body: string;
  target: string;
}

export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  onReceive(handler: (push: Push) => void): () => void;
}

/** What the phone or the browser offers. */
export interface SystemNotices {
  permission(): Promise<PushPermission>;
  ask(): Promise<unknown>;
  /** A page cannot open the browser's settings. */
  openSettings?: () => Promise<void>;
  show(push: Push): Promise<void>;
  /** Takes away the notices on show, which the next person on this device must not read. */
  clear(): Promise<void>;
  /** Reports taps on any notice of this app, including the one that launched it. */
  onTap(handler: (target: string, id: string) => void): Promise<() => void>;
}
