import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import type { DayCheck } from '../../domain/day-checks';
import { Banner } from '../ui/Banner';
import { type DayCheckVariant, describeConflict, describeViolation } from './day-check-texts';

type DayCheckBannersProps = { date: IsoDate; check: DayCheck; timeZone: string; variant?: DayCheckVariant };

/** One banner for each rest conflict and each exceeded limit. The parent sets the gap between them. */
export function DayCheckBanners({ check, ...context }: DayCheckBannersProps): ReactElement {
  // Subscribes to language changes, which the descriptions follow.
  useTranslation();
  return (
    <>
      {check.conflicts.map((conflict) => (
        <Banner key={conflict.next.date} variant="danger" {...describeConflict(conflict, context)} />
      ))}
      {check.violations.map((violation) => (
        <Banner key={violation.kind} variant="warning" {...describeViolation(violation)} />
      ))}
    </>
  );
}
