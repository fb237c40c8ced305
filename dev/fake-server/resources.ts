import type { ServerContext } from './context';
import { type AccountsResource, createAccountsResource } from './routes/accounts';
import { type BackupsResource, createBackupsResource } from './routes/backups';
import { createDepotsResource, type DepotsResource } from './routes/depots';
import { createHolidaysResource, type HolidaysResource } from './routes/holidays';
import { createReferenceResource, type ReferenceResource } from './routes/reference';
import { createSchedulesResource, type SchedulesResource } from './routes/schedules';
import { createSharingResource, type SharingResource } from './routes/sharing';
import { createSwapsResource, type SwapsResource } from './routes/swaps';

/** Each resource has `routes`, and functions that arrange or inspect its state. */
export type Resources = {
  accounts: AccountsResource;
  backups: BackupsResource;
  depots: DepotsResource;
  holidays: HolidaysResource;
  reference: ReferenceResource;
  schedules: SchedulesResource;
  sharing: SharingResource;
  swaps: SwapsResource;
};

export function createResources(context: ServerContext): Resources {
  return {
    accounts: createAccountsResource(context),
    backups: createBackupsResource(context),
    depots: createDepotsResource(context),
    holidays: createHolidaysResource(context),
    reference: createReferenceResource(context),
    schedules: createSchedulesResource(context),
    sharing: createSharingResource(context),
    swaps: createSwapsResource(context),
  };
}
