import type { ComponentProps, ReactElement } from 'react';

import { MAX_LEAD_MINUTES } from '../../domain/alarms';
import { DurationSheet } from '../../shared/ui/DurationSheet';

const PRESET_MINUTES = [30, 45, 60, 90, 120];

export function LeadTimeSheet(props: Omit<ComponentProps<typeof DurationSheet>, 'max' | 'presets'>): ReactElement {
  return <DurationSheet {...props} max={MAX_LEAD_MINUTES} presets={PRESET_MINUTES} />;
}
