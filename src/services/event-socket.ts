import type { SocketClientMessage, SocketServerMessage } from '../api/generated/types.gen';
import { zSocketServerMessage } from '../api/generated/zod.gen';
import { decodeJson } from '../api/responses';
import type { Socket } from '../platform/network';
import type { Account } from '../state/account';
import { getRetryDelayMs } from './backoff';
import { reportError } from './report-error';

/** `ready` follows every connection and reconnection. Missed events are not replayed. */
export type SocketEventType = Exclude<SocketServerMessage['type'], 'pong'>;

type ConnectionHandlers = { onEvent(type: SocketEventType): void; onClose(code: number | null): void };

const PING_INTERVAL_MS = 25_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Keeps an authenticated connection open, reconnecting with backoff. Returns the function that closes it. */
export function openEventSocket(account: Account, onEvent: (type: SocketEventType) => void): () => void {
  let closeConnection: (() => void) | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleReconnection(): void {
    if (isStopped || account.signal.aborted) return;
    retryTimeout = setTimeout(startConnecting, getRetryDelayMs(failureCount++));
  }

  async function connect(): Promise<void> {
    const token = await account.credentials.getToken();
    if (isStopped) return;
    closeConnection = openConnection(account, token, {
      onEvent(type) {
        failureCount = 0;
        onEvent(type);
      },
      onClose(code) {
        if (code === UNAUTHORIZED_CLOSE_CODE) account.credentials.handleUnauthorized(token).catch(reportError);
        scheduleReconnection();
      },
    });
  }

  function startConnecting(): void {
    connect().catch(scheduleReconnection);
  }

  startConnecting();
  return () => {
    isStopped = true;
    clearTimeout(retryTimeout);
    closeConnection?.();
  };
}

/** A connection that is silent for a whole ping interval, as in a tunnel, is reported as closed with a null code. */
function openConnection({ platform: { network } }: Account, token: string, handlers: ConnectionHandlers): () => void {
  let isClosed = false;
  let hasReceivedMessage = false;

  const socket = network.openSocket(`${network.apiUrl.replace(/^http/, 'ws')}/ws`, {
    onOpen() {
      if (!isClosed) sendMessage(socket, { type: 'authenticate', token });
    },
    onMessage(text) {
      hasReceivedMessage = true;
      // A newer server can send types that this release does not know.
      const { data: message } = zSocketServerMessage.safeParse(decodeJson(text));
      if (!isClosed && message !== undefined && message.type !== 'pong') handlers.onEvent(message.type);
    },
    onClose: reportClosure,
  });

  const pingInterval = setInterval(() => {
    if (!hasReceivedMessage) return reportClosure(null);
    hasReceivedMessage = false;
    sendMessage(socket, { type: 'ping' });
  }, PING_INTERVAL_MS);

  function closeSocket(): void {
    if (isClosed) return;
    isClosed = true;
    clearInterval(pingInterval);
    socket.close();
  }

  function reportClosure(code: number | null): void {
    if (isClosed) return;
    closeSocket();
    handlers.onClose(code);
  }

  return closeSocket;
}

function sendMessage(socket: Socket, message: SocketClientMessage): void {
  socket.send(JSON.stringify(message));
}
