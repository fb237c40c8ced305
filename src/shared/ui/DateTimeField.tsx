import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { ClockTime, IsoDate } from '../../domain/dates';
import { formatDate } from '../i18n/format-date';
import { DateTimeSheet } from './DateTimeSheet';
import type { FieldProps } from './FieldFrame';
import { type IconName } from './Icon';
import { ListRow } from './ListRow';
import { SelectField } from './SelectField';

type PickerFieldProps = FieldProps & {
  onChange: (value: string) => void;
  /** "row" is a ListRow for a RowGroup, with the error or hint as its subtitle. */
  variant?: 'field' | 'row';
  /** Leads a row, to align it with the other rows of its group. */
  rowIcon?: IconName;
};

export function DateField({ value, ...fieldProps }: PickerFieldProps & { value: IsoDate }): ReactElement {
  return <DateTimeField {...fieldProps} mode="date" pickerValue={value} text={formatDate(value, 'shortWithYear')} />;
}

type TimeFieldProps = PickerFieldProps & {
  value: ClockTime | null;
  /** Where the picker starts while `value` is null. */
  initialTime?: ClockTime;
};

export function TimeField({ value, initialTime = '08:00', ...fieldProps }: TimeFieldProps): ReactElement {
  return <DateTimeField {...fieldProps} mode="time" pickerValue={value ?? initialTime} text={value} />;
}

type DateTimeFieldProps = PickerFieldProps & { mode: 'date' | 'time'; pickerValue: string; text: string | null };

function DateTimeField({
  mode,
  pickerValue,
  text,
  onChange,
  variant = 'field',
  rowIcon,
  style,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, error, hint } = fieldProps;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View style={style}>
      {variant === 'row' ? (
        <ListRow
          icon={rowIcon}
          title={label}
          subtitle={error ?? hint ?? undefined}
          value={text ?? undefined}
          variant={error ? 'danger' : 'default'}
          hasChevron
          onPress={openPicker}
        />
      ) : (
        <SelectField
          {...fieldProps}
          value={text}
          icon={mode === 'date' ? 'today' : 'schedule'}
          isOpen={isOpen}
          onPress={openPicker}
        />
      )}
      <DateTimeSheet
        isVisible={isOpen}
        title={label}
        mode={mode}
        value={pickerValue}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
