import { activateAccount, confirmPasswordReset, logIn } from '../../api/accounts';
import type { ActivateRequest, ConfirmPasswordResetRequest, LoginRequest } from '../../api/generated/types.gen';
import type { AppRuntime } from '../../state/runtime';
import { startSession } from '../../state/session-actions';

type DeviceFields = Pick<ActivateRequest, 'deviceId' | 'deviceName'>;
type UserFields<Request> = Omit<Request, keyof DeviceFields>;

export async function signInWithActivationCode(
  runtime: AppRuntime,
  fields: UserFields<ActivateRequest>,
): Promise<void> {
  const body = await addDeviceFields(runtime, fields);
  await startSession(runtime, await activateAccount(runtime.anonymousApi, body));
}

export async function signInWithPassword(runtime: AppRuntime, fields: UserFields<LoginRequest>): Promise<void> {
  const body = await addDeviceFields(runtime, fields);
  await startSession(runtime, await logIn(runtime.anonymousApi, body));
}

export async function signInWithResetCode(
  runtime: AppRuntime,
  fields: UserFields<ConfirmPasswordResetRequest>,
): Promise<void> {
  const body = await addDeviceFields(runtime, fields);
  await startSession(runtime, await confirmPasswordReset(runtime.anonymousApi, body));
}

async function addDeviceFields<Fields>({ platform }: AppRuntime, fields: Fields): Promise<Fields & DeviceFields> {
  return { ...fields, deviceId: await platform.device.getId(), deviceName: platform.device.getName() };
}
