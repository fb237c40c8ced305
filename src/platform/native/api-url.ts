import { Platform } from 'react-native';

// Babel replaces `process.env.TURNOUT_API_URL` at bundle time, and fails a release bundle unless it is HTTPS.
declare const process: { env: { TURNOUT_API_URL?: string } };

// The Android emulator reaches its host at 10.0.2.2. The iOS simulator shares the host's loopback interface.
const DEVELOPMENT_API_URL = Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';

export function resolveApiUrl(configuredUrl = process.env.TURNOUT_API_URL): string {
  return configuredUrl ? configuredUrl.replace(/\/+$/, '') : DEVELOPMENT_API_URL;
}
