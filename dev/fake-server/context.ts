import type { DepotResponse, UserResponse } from '../../src/api/generated/types.gen';
import type { Clock } from '../../src/platform/clock';
import type { SocketHandlers } from '../../src/platform/network';

export type FakeAuthSession = { id: string; userId: string; deviceName: string | null; createdAt: string };

/** The state that several resources read. A resource keeps the rest of its state to itself. */
export type ServerContext = {
  clock: Clock;
  defaultDepot: DepotResponse;
  depots: DepotResponse[];
  users: Map<string, UserResponse>;
  authSessionsByToken: Map<string, FakeAuthSession>;
  sockets: Map<SocketHandlers, UserResponse | null>;
};

export function createDepot(fields: Partial<DepotResponse> = {}): DepotResponse {
  return {
    id: crypto.randomUUID(),
    name: 'Central',
    timeZone: 'Europe/Lisbon',
    country: 'PT',
    currency: 'EUR',
    ...fields,
  };
}

export function createServerContext(clock: Clock): ServerContext {
  const defaultDepot = createDepot();
  return {
    clock,
    defaultDepot,
    depots: [defaultDepot],
    users: new Map(),
    authSessionsByToken: new Map(),
    sockets: new Map(),
  };
}

export function findUserByToken(context: ServerContext, token: string): UserResponse | null {
  const authSession = context.authSessionsByToken.get(token);
  return (authSession && context.users.get(authSession.userId)) ?? null;
}
