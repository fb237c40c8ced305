import type * as Api from '../../../src/api/generated/types.gen';
import type { ServerContext } from '../context';
import { createConditionalResponse, defineRoute, requireFound, type Route } from '../route';

export type FakeSchedule = { id: string; depotId: string; name: string; versions: Api.ScheduleVersion[] };

export type SchedulesResource = {
  routes: Route[];
  schedules: FakeSchedule[];
  /** Push to the result's `versions` to publish a new version. */
  addSchedule(fields: Partial<FakeSchedule> & Pick<FakeSchedule, 'versions'>): FakeSchedule;
};

function summarizeSchedule({ versions, ...schedule }: FakeSchedule): Api.ScheduleSummary {
  const { weekCount, version } = requireFound(versions.at(-1));
  return { ...schedule, weekCount, version };
}

export function createSchedulesResource({ defaultDepot }: ServerContext): SchedulesResource {
  const schedules: FakeSchedule[] = [];

  const routes = [
    defineRoute<Api.ListSchedulesData, Api.ScheduleSummary[]>('GET', '/schedules', ({ authenticate, query }) => {
      authenticate();
      return schedules.filter(({ depotId }) => depotId === (query.depotId ?? depotId)).map(summarizeSchedule);
    }),
    defineRoute<Api.GetScheduleTemplatesData>('GET', '/schedules/{schedule_id}/templates', (request) => {
      request.authenticate();
      const { id, versions } = requireFound(schedules.find((schedule) => schedule.id === request.path.schedule_id));
      const body: Api.ScheduleTemplates = { scheduleId: id, versions };
      return createConditionalResponse(request.headers, `"${versions.length}"`, body);
    }),
  ];

  return {
    routes,
    schedules,
    addSchedule(fields) {
      const schedule = { id: crypto.randomUUID(), depotId: defaultDepot.id, name: 'Drivers A', ...fields };
      schedules.push(schedule);
      return schedule;
    },
  };
}
