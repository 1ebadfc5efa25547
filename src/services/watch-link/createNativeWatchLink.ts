import type {Spec, WatchSessionStatus} from './NativeWatchLink';
import type {WatchAvailability, WatchLink} from './WatchLink';

const UNSUPPORTED_LINK: WatchLink = {
  send: () => {},
  onEnvelope: () => () => {},
  isReachable: () => false,
  getAvailability: () => 'unsupported',
  onStatusChange: () => () => {},
};

const INACTIVE_STATUS: WatchSessionStatus = {
  isPaired: false,
  isWatchAppInstalled: false,
  isReachable: false,
};

function getAvailability(status: WatchSessionStatus): WatchAvailability {
  if (!status.isPaired) {
    return 'unpaired';
  }
  return status.isWatchAppInstalled ? 'available' : 'appNotInstalled';
}

/** Returns null when `envelopeJson` is not valid JSON. */
function parsePayload(envelopeJson: string): unknown {
  try {
    return JSON.parse(envelopeJson);
  } catch {
    return null;
  }
}

/** `nativeModule` is null on Android. */
export function createNativeWatchLink(
  nativeModule: Spec | null | undefined,
): WatchLink {
  if (!nativeModule?.isSupported()) {
    return UNSUPPORTED_LINK;
  }

  const envelopeListeners = new Set<(payload: unknown) => void>();
  const statusListeners = new Set<() => void>();
  let status = INACTIVE_STATUS;
  let pendingPayload: unknown = null;

  function deliverPendingPayload(): void {
    if (pendingPayload === null || envelopeListeners.size === 0) {
      return;
    }
    const payload = pendingPayload;
    pendingPayload = null;
    envelopeListeners.forEach(listener => listener(payload));
  }

  nativeModule.onEnvelope(envelopeJson => {
    pendingPayload = parsePayload(envelopeJson) ?? pendingPayload;
    deliverPendingPayload();
  });
  nativeModule.onStatusChange(nextStatus => {
    status = nextStatus;
    statusListeners.forEach(listener => listener());
  });
  nativeModule.startObserving();

  return {
    send: envelope => nativeModule.sendEnvelope(JSON.stringify(envelope)),
    onEnvelope(listener) {
      envelopeListeners.add(listener);
      deliverPendingPayload();
      return () => {
        envelopeListeners.delete(listener);
      };
    },
    isReachable: () => status.isReachable,
    getAvailability: () => getAvailability(status),
    onStatusChange(listener) {
      statusListeners.add(listener);
      return () => {
        statusListeners.delete(listener);
      };
    },
  };
}
