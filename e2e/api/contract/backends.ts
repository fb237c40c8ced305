import { randomUUID } from 'node:crypto';

import { refuseSocket } from '../../../dev/adapters/network';
import type { FileContent } from '../../../dev/adapters/disk';
import { createFakeServer } from '../../../dev/fake-server/create-fake-server';
import type { Network } from '../../../src/platform/network';
import { createScheduleVersion } from '../../../test/factories/calendar';
import { createTrip } from '../../../test/factories/timetable';
import { createFakeTransport } from '../../../test/fakes/fake-transport';
import { API_URL } from '../../support/environment';
import { createDepot, issueActivationCode, SEEDED_DEPOT_NAME } from '../../support/server';

export type DepotChoice = 'own' | 'other';

/** A server with two depots, a schedule "Drivers A" of 6 weeks in the own depot, codes and a timetable. */
export type Backend = {
  network: Network;
  /** The phone's files by path, for uploads and downloads. */
  files: Map<string, FileContent>;
  issueCode(depot: DepotChoice): Promise<string>;
};

export const BACKEND_FACTORIES = { fake: createFakeBackend, real: createRealBackend };

export type BackendName = keyof typeof BACKEND_FACTORIES;

async function createFakeBackend(): Promise<Backend> {
  const server = createFakeServer({ now: Date.now });
  const depots = { own: server.depots.defaultDepot, other: server.depots.addDepot({ name: 'Harbour' }) };
  server.schedules.addSchedule({ versions: [createScheduleVersion()] });
  server.reference.publishTable('codes', [{ kind: 'absence', code: 'SICK', label: 'Sick leave' }]);
  server.reference.publishTimetable([createTrip()]);
  return { ...createPhone(server.fetch), issueCode: async (depot) => server.accounts.issueCode(depots[depot]) };
}

/** The own depot is new, so that its depot-wide offers and holidays reach no other test. */
async function createRealBackend(): Promise<Backend> {
  const depotNames = { own: await createDepot(`Contract ${randomUUID().slice(0, 6)}`), other: SEEDED_DEPOT_NAME };
  return { ...createPhone(fetch), issueCode: (depot) => issueActivationCode(depotNames[depot]) };
}

function createPhone(sendRequest: (url: string, init?: RequestInit) => Promise<Response>) {
  const files = new Map<string, FileContent>();
  const transport = createFakeTransport(
    { fetch: sendRequest, openSocket: refuseSocket },
    { getContent: (path) => files.get(path)!, writeBytes: async (path, content) => void files.set(path, content) },
  );
  return { files, network: { ...transport, apiUrl: API_URL, status: { subscribe: () => () => {} } } };
}
