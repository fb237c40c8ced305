import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The first render of a screen loads its modules lazily, which can exceed the default of 1 s.
configure({ asyncUtilTimeout: 10_000 });
