import type { DepotResponse, Holiday, UserResponse } from '../../src/api/generated/types.gen';
import type { Clock } from '../../src/platform/clock';
import type { SocketHandlers } from '../../src/platform/network';
import type { FakeSharing } from './routes/sharing';
import type { FakeOffer } from './routes/swap-records';

export type FakeAuthSession = {
  id: string;
  userId: string;
  deviceId: string | null;
  deviceName: string | null;
  createdAt: string;
};

/** The state that several resources read. A resource keeps the rest of its state to itself. */
export type ServerContext = {
  clock: Clock;
  defaultDepot: DepotResponse;
  depots: DepotResponse[];
  users: Map<string, UserResponse>;
  authSessionsByToken: Map<string, FakeAuthSession>;
  sockets: Map<SocketHandlers, UserResponse | null>;
  /** The content of each successful write, by user id and Idempotency-Key. */
  requestsByIdempotencyKey: Map<string, string>;
  holidaysByUserId: Map<string, Holiday[]>;
  sharingByUserId: Map<string, FakeSharing>;
  /** Oldest first. */
  offers: FakeOffer[];
  /** In order of acceptance. */
  acceptedOffers: FakeOffer[];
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
    requestsByIdempotencyKey: new Map(),
    holidaysByUserId: new Map(),
    sharingByUserId: new Map(),
    offers: [],
    acceptedOffers: [],
  };
}

/** The other users of the depot, in order of initials. */
export function listColleagues(context: ServerContext, user: UserResponse): UserResponse[] {
  return [...context.users.values()]
    .filter(({ id, depot }) => id !== user.id && depot.id === user.depot.id)
    .sort((first, second) => first.initials.localeCompare(second.initials));
}

export function findUserByToken(context: ServerContext, token: string): UserResponse | null {
  const authSession = context.authSessionsByToken.get(token);
  return (authSession && context.users.get(authSession.userId)) ?? null;
}
