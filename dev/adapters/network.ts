import type { Network, Socket, SocketHandlers } from '../../src/platform/network';
import type { PhoneStore } from './phone-store';

export const ABNORMAL_CLOSURE_CODE = 1006;

export type Transport = Omit<Network, 'status'>;

export type FakeNetwork = Network & { setOnline(isOnline: boolean): void };

export function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}

export function refuseSocket(handlers: SocketHandlers): Socket {
  queueMicrotask(() => handlers.onClose(ABNORMAL_CLOSURE_CODE));
  return { send() {}, close() {} };
}

/** Passes traffic to `transport` while the phone is online. */
export function createFakeNetwork(store: PhoneStore, transport: Transport): FakeNetwork {
  function subscribeToChanges(listener: (isOnline: boolean) => void): () => void {
    return store.subscribe((state, previousState) => {
      if (state.isOnline !== previousState.isOnline) listener(state.isOnline);
    });
  }

  async function sendIfOnline<Result>(send: () => Promise<Result>): Promise<Result> {
    if (!store.getState().isOnline) throw createNetworkError();
    return send();
  }

  function openSocket(url: string, handlers: SocketHandlers): Socket {
    if (!store.getState().isOnline) return refuseSocket(handlers);
    const unsubscribe = subscribeToChanges(() => socket.close());
    const socket = transport.openSocket(url, {
      ...handlers,
      onClose(code) {
        unsubscribe();
        handlers.onClose(store.getState().isOnline ? code : ABNORMAL_CLOSURE_CODE);
      },
    });
    return socket;
  }

  return {
    apiUrl: transport.apiUrl,
    fetch: (url, init) => sendIfOnline(() => transport.fetch(url, init)),
    openSocket,
    fileTransfer: {
      upload: (request) => sendIfOnline(() => transport.fileTransfer.upload(request)),
      download: (request) => sendIfOnline(() => transport.fileTransfer.download(request)),
    },
    status: {
      subscribe(listener) {
        listener(store.getState().isOnline);
        return subscribeToChanges(listener);
      },
    },
    setOnline: (isOnline) => store.setState({ isOnline }),
  };
}
