import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Absence } from '../../domain/absence';
import { countAbsenceDays } from '../../domain/absence-checks';
import { formatDuration } from '../../shared/i18n/format-number';
import { Banner } from '../../shared/ui/Banner';
import { useCalendarInputs } from '../../state/calendar-hooks';

/** States what saving a valid `absence` does to hours and alarms. */
export function AbsenceEffectBanner({ absence }: { absence: Absence }): ReactElement {
  const { t } = useTranslation('absences');
  const inputs = useCalendarInputs();

  if (absence.minutes !== null) {
    const title = t('effect.partialTitle', { duration: formatDuration(absence.minutes) });
    return <Banner variant="info" title={title} message={t('effect.partialMessage')} />;
  }
  const count = countAbsenceDays(inputs, absence);
  if (count === 0) return <Banner variant="info" title={t('effect.restTitle')} message={t('effect.restMessage')} />;
  return (
    <Banner variant="info" title={t('effect.fullTitle', { count })} message={t('effect.fullMessage', { count })} />
  );
}
