import type { PushMessage } from './api';

export interface PushRecipient {
  memberId: string;
  pushToken: string | null;
}

/**
 * Messages that arrive together come in one call, oldest first, so that a device can group them.
 * `missed` says that they were sent while the device was not listening.
 */
export type PushHandler = (messages: PushMessage[], missed?: boolean) => void | Promise<void>;

/** The device's end. */
export interface PushReceiver {
  /** Gives the token that the app stores as the member's `pushToken`. */
  register(): Promise<string>;
  /** Returns the function that stops delivery. */
  onReceive(handler: PushHandler): () => void;
}

/** The server's end. It is called after the messages are committed, and perhaps again after a crash. */
export interface PushSender {
  send(recipient: PushRecipient, messages: PushMessage[]): Promise<void>;
}

export interface PushChannel extends PushReceiver, PushSender {}

export interface LocalPushChannel extends PushChannel {
  readonly sent: PushMessage[];
}

/** Both ends in one process: it lists what was sent and hands each message to the handlers once. */
export function createLocalChannel(token = 'local-device'): LocalPushChannel {
  const sent: PushMessage[] = [];
  const handlers = new Set<PushHandler>();
  return {
    sent,
    register: async () => token,
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async send({ pushToken }, messages) {
      const fresh = messages.filter(({ id }) => !sent.some((earlier) => earlier.id === id));
      sent.push(...fresh);
      if (fresh.length && pushToken === token) await Promise.all([...handlers].map((handler) => handler(fresh)));
    },
  };
}
