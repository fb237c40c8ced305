import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../shared/i18n/format-number';
import type { SheetProps } from '../../shared/ui/BottomSheet';
import { Button } from '../../shared/ui/Button';
import { DurationSheet } from '../../shared/ui/DurationSheet';
import { ListRow } from '../../shared/ui/ListRow';
import { OptionSheet } from '../../shared/ui/OptionSheet';
import {
  type DayCountField,
  type DurationField,
  LIMIT_FIELDS,
  type LimitName,
  OPTIONAL_LIMIT_NAMES,
} from './limit-fields';

/** A null `value` is a limit that is off. */
type LimitValueProps = { value: number | null; onChange: (value: number | null) => void };

export function LimitRow({ name, value, onChange }: LimitValueProps & { name: LimitName }): ReactElement {
  const { t } = useTranslation(['limits', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const field = LIMIT_FIELDS[name];
  const title = t(`fields.${name}`);
  const formatValue = field.unit === 'minutes' ? formatDuration : String;
  const sheetProps = { isVisible: isEditing, title, value, onChange, onClose: () => setIsEditing(false) };
  return (
    <>
      <ListRow
        title={title}
        value={value === null ? t('common:status.off') : formatValue(value)}
        valueVariant={value === null ? 'default' : 'strong'}
        onPress={() => setIsEditing(true)}
      />
      {field.unit === 'minutes' ? (
        <DurationLimitSheet {...sheetProps} field={field} isOptional={OPTIONAL_LIMIT_NAMES.includes(name)} />
      ) : (
        <DayCountLimitSheet {...sheetProps} field={field} />
      )}
    </>
  );
}

type DurationLimitSheetProps = SheetProps & LimitValueProps & { field: DurationField; isOptional: boolean };

function DurationLimitSheet({ field, isOptional, value, ...sheetProps }: DurationLimitSheetProps): ReactElement {
  const { t } = useTranslation('limits');

  function disableLimit(): void {
    sheetProps.onClose();
    sheetProps.onChange(null);
  }

  return (
    <DurationSheet
      {...sheetProps}
      value={value ?? field.initial}
      min={field.min}
      max={field.max}
      presets={field.presets}
    >
      {isOptional && value !== null && <Button variant="text" label={t('turnOff')} onPress={disableLimit} />}
    </DurationSheet>
  );
}

type DayCountLimitSheetProps = SheetProps & LimitValueProps & { field: DayCountField };

function DayCountLimitSheet({ field, value, onChange, ...sheetProps }: DayCountLimitSheetProps): ReactElement {
  const { t } = useTranslation();
  const counts = Array.from({ length: field.max }, (_, index) => index + 1);
  return (
    <OptionSheet<number | 'off'>
      {...sheetProps}
      options={[
        { value: 'off', label: t('status.off') },
        ...counts.map((count) => ({ value: count, label: String(count) })),
      ]}
      value={value ?? 'off'}
      onSelect={(selected) => onChange(selected === 'off' ? null : selected)}
    />
  );
}
