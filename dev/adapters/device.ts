import packageJson from '../../package.json';
import type { Device } from '../../src/platform/device';
import type { PhoneStore } from './phone-store';

export type FakeDevice = Device & {
  setTimeZone(timeZone: string): void;
  setLanguageTags(languageTags: string[]): void;
};

export function createFakeDevice(store: PhoneStore): FakeDevice {
  return {
    getId: async () => store.getState().deviceId,
    getName: () => 'Pixel 8',
    getAppVersion: () => packageJson.version,
    getTimeZone: () => store.getState().timeZone,
    getLanguageTags: () => store.getState().languageTags,
    setTimeZone: (timeZone) => store.setState({ timeZone }),
    setLanguageTags: (languageTags) => store.setState({ languageTags }),
  };
}
