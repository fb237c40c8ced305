import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField } from '../../shared/ui/TextField';
import { useCurrency } from '../../state/pay-hooks';

type NumberFieldProps = ComponentProps<typeof TextField>;

export function AmountField(props: NumberFieldProps): ReactElement {
  return <TextField inputMode="decimal" returnKeyType="done" autoComplete="off" suffix={useCurrency()} {...props} />;
}

/** The decimal keypad has no colon, which "2:20" needs. */
export function HoursField(props: NumberFieldProps): ReactElement {
  return (
    <TextField
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      suffix="h"
      {...props}
    />
  );
}
