import { type ReactElement, useMemo } from 'react';

import type { IsoDate } from '../../domain/dates';
import { checkRotationChange } from '../../domain/day-checks';
import { validateShiftTimes } from '../../domain/rotation';
import { DayCheckBanners } from '../../shared/rotation/DayCheckBanners';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useAccountState } from '../../state/context';
import { type ChangeFormValues, toRotation } from './change-form';

type ChangeWarningsProps = { date: IsoDate; values: ChangeFormValues };

/** The rest conflicts and exceeded limits that saving `values` would cause. */
export function ChangeWarnings({ date, values }: ChangeWarningsProps): ReactElement | null {
  const inputs = useCalendarInputs();
  const limits = useAccountState((state) => state.settings.workingTimeLimits);
  const check = useMemo(() => {
    const rotation = toRotation(values);
    return validateShiftTimes(rotation) === null ? checkRotationChange(inputs, { date, rotation }, limits) : null;
  }, [inputs, limits, date, values]);
  return check && <DayCheckBanners variant="proposed" date={date} check={check} timeZone={inputs.timeZone} />;
}
