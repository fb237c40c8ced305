import type { Socket, SocketHandlers } from '../../src/platform/network';
import { findUserByToken, type ServerContext } from './context';

const NORMAL_CLOSURE_CODE = 1000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

type ClientMessage = { type: 'authenticate'; token: string } | { type: 'ping' };

function sendMessage(handlers: SocketHandlers, message: object): void {
  queueMicrotask(() => handlers.onMessage(JSON.stringify(message)));
}

/** Sends `event` to the authenticated sockets of `userIds`, or of every user. */
export function publishEvent(context: ServerContext, event: object, userIds?: string[]): void {
  for (const [handlers, user] of context.sockets) {
    if (user && (userIds?.includes(user.id) ?? true)) sendMessage(handlers, event);
  }
}

export function acceptSocket(context: ServerContext, handlers: SocketHandlers): Socket {
  function closeSocket(code: number): void {
    if (context.sockets.delete(handlers)) queueMicrotask(() => handlers.onClose(code));
  }

  context.sockets.set(handlers, null);
  queueMicrotask(() => handlers.onOpen());

  return {
    close: () => closeSocket(NORMAL_CLOSURE_CODE),
    send(text) {
      const message = JSON.parse(text) as ClientMessage;
      if (message.type === 'ping') return sendMessage(handlers, { type: 'pong' });
      const user = findUserByToken(context, message.token);
      if (!user) return closeSocket(UNAUTHORIZED_CLOSE_CODE);
      context.sockets.set(handlers, user);
      sendMessage(handlers, { type: 'ready' });
    },
  };
}
