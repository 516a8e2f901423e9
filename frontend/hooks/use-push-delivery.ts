export function usePushDelivery(): void {}
