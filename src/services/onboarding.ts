import { updateAccount } from '../store/appStore';
import type { OnboardingProgress } from '../types/account';
import type { CallableInput } from '../types/callables';
import { requestAlertPermission } from './alertSchedule';
import { callServer, logFailure, requireUid, type ServiceContext } from './context';
import { syncTimetable } from './timetable';

export function saveOnboardingProgress(
  context: ServiceContext,
  onboarding: OnboardingProgress,
): void {
  updateAccount(context.store, requireUid(context), { onboarding });
}

export async function verifyStudentId(
  context: ServiceContext,
  input: CallableInput<'verifyStudentId'>,
): Promise<void> {
  const uid = requireUid(context);
  await callServer(context, 'verifyStudentId', input);
  const onboarding = { step: 'notifications', displayName: input.displayName } as const;
  updateAccount(context.store, uid, { onboarding });
}

export async function finishOnboarding(
  context: ServiceContext,
  options: { requestPermission: boolean },
): Promise<void> {
  const uid = requireUid(context);
  if (options.requestPermission) await requestAlertPermission(context).catch(logFailure);
  // A failed first sync does not block onboarding: Today explains it and offers a retry.
  await syncTimetable(context, 'automatic').catch(logFailure);
  updateAccount(context.store, uid, { onboarding: null });
}
