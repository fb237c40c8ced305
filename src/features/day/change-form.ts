import { createTextSchema } from '../../shared/ui/form';
import type { FormikProps } from 'formik';
import i18next from 'i18next';
import { z, type ZodType } from 'zod';

import { getScheduledRotation } from '../../domain/resolve-days';
import type { ResolvedDay } from '../../domain/resolved-day';
import {
  isTimedRotation,
  normalizeRotation,
  REST_ROTATION,
  type Rotation,
  validateShiftTimes,
} from '../../domain/rotation';
import { hasOwnSpareCode } from '../../shared/rotation/day-texts';

/** Characters. The rotation's limits are the server's, which receives it in a swap offer. */
const MAX_LENGTHS = { code: 20, place: 100, description: 1000, reason: 1000 };

/** The work fields keep their values while `isRestDay` is set, so switching back loses nothing. */
export type ChangeFormValues = Rotation & { reason: string };

export type ChangeForm = FormikProps<ChangeFormValues>;

export function getInitialValues(day: ResolvedDay): ChangeFormValues {
  const rotation = normalizeRotation(getScheduledRotation(day) ?? REST_ROTATION);
  const hasCode = isTimedRotation(rotation) || (!rotation.isRestDay && hasOwnSpareCode(rotation));
  return {
    ...rotation,
    code: hasCode ? rotation.code : '',
    restType: isTimedRotation(rotation) ? rotation.restType : 'headquarters',
    reason: day.override?.reason ?? '',
  };
}

export function toRotation(values: ChangeFormValues): Rotation {
  if (values.isRestDay) return REST_ROTATION;
  return normalizeRotation({
    ...values,
    code: values.code.trim(),
    startPlace: values.startPlace.trim(),
    endPlace: values.endPlace.trim(),
    description: values.description.trim(),
  });
}

/** True when the end time is before the start time, which leaves only the next day for it. */
export function isNextDayImplied(rotation: Rotation): boolean {
  return isTimedRotation(rotation) && rotation.endTime < rotation.startTime;
}

/** Clears an `endsNextDay` that only the old times implied, so 22:00–06:00 moved to 02:00 lasts 4 hours and not 28. */
export function changeTimes(
  values: ChangeFormValues,
  times: Partial<Pick<Rotation, 'startTime' | 'endTime'>>,
): ChangeFormValues {
  const changed = { ...values, ...times, endsNextDay: values.endsNextDay && !isNextDayImplied(values) };
  return { ...changed, endsNextDay: isTimedRotation(changed) && (changed.endsNextDay || isNextDayImplied(changed)) };
}

export function createChangeFormSchema(): ZodType {
  const reason = createTextSchema(MAX_LENGTHS.reason);
  const workDay = z
    .object({
      isRestDay: z.literal(false),
      code: createTextSchema(MAX_LENGTHS.code),
      startTime: z.string().nullable(),
      startPlace: createTextSchema(MAX_LENGTHS.place),
      endTime: z.string().nullable(),
      endPlace: createTextSchema(MAX_LENGTHS.place),
      endsNextDay: z.boolean(),
      description: createTextSchema(MAX_LENGTHS.description),
      reason,
    })
    .superRefine((times, context) => {
      const error = validateShiftTimes(times);
      if (error === null) return;
      const path = [error === 'missing-start' ? 'startTime' : 'endTime'];
      context.addIssue({ code: 'custom', path, message: i18next.t(`day:form.errors.${error}`) });
    });
  return z.discriminatedUnion('isRestDay', [workDay, z.object({ isRestDay: z.literal(true), reason })]);
}
