import type { SendReceipt } from '@event-companion/contract';
import { ApiError } from '@/services/api-error';
import { liveSocket, onSignal } from '@/services/live';
import type { ChatTransport } from './transport';

const RECEIPT_TIMEOUT_MS = 10_000;

export const socketTransport: ChatTransport = {
  isConnected: () => liveSocket() !== undefined,
  onConnectionChange: (listener) => onSignal('connection', listener),
  onMessage: (listener) => onSignal('message:new', listener),
  async send(message) {
    const receipt: SendReceipt | undefined = await liveSocket()
      ?.timeout(RECEIPT_TIMEOUT_MS)
      .emitWithAck('message:send', message)
      .catch(() => undefined);
    if (!receipt) throw ApiError.offline();
    if ('refusal' in receipt) throw new ApiError(receipt.status, receipt.refusal);
    return receipt.message;
  },
};
