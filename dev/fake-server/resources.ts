import type { ServerContext } from './context';
import { type AccountsResource, createAccountsResource } from './routes/accounts';
import { type BackupsResource, createBackupsResource } from './routes/backups';
import { createDepotsResource, type DepotsResource } from './routes/depots';
import { createReferenceResource, type ReferenceResource } from './routes/reference';
import { createSchedulesResource, type SchedulesResource } from './routes/schedules';
import { createSwapsResource, type SwapsResource } from './routes/swaps';

/** Each resource has `routes`, and functions that arrange or inspect its state. */
export type Resources = {
  accounts: AccountsResource;
  backups: BackupsResource;
  depots: DepotsResource;
  reference: ReferenceResource;
  schedules: SchedulesResource;
  swaps: SwapsResource;
};

export function createResources(context: ServerContext): Resources {
  return {
    accounts: createAccountsResource(context),
    backups: createBackupsResource(context),
    depots: createDepotsResource(context),
    reference: createReferenceResource(context),
    schedules: createSchedulesResource(context),
    swaps: createSwapsResource(context),
  };
}
