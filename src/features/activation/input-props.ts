import type { TextInputProps } from 'react-native';

export const CODE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
  placeholder: 'XXXX-XXXX-XXXX',
};

export const EMAIL_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  // iOS offers to save a password only beside a field of this type.
  textContentType: 'username',
};
