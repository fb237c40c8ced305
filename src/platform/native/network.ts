import NetInfo from '@react-native-community/netinfo';

import type { Network, Socket, SocketHandlers } from '../network';
import { resolveApiUrl } from './api-url';
import { fileTransfer } from './file-transfer';
import { sendRequest } from './send-request';

const ABNORMAL_CLOSURE_CODE = 1006;

function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  // React Native follows every error event with a close event.
  socket.onclose = (event) => handlers.onClose(event.code ?? ABNORMAL_CLOSURE_CODE);
  return { send: (text) => socket.send(text), close: () => socket.close() };
}

export function createNetwork(): Network {
  // The reachability check would poll a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl: resolveApiUrl(),
    fetch: sendRequest,
    openSocket,
    // An unknown state (null) counts as online, so that the request itself decides.
    status: { subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)) },
    fileTransfer,
  };
}
