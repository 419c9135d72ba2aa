import { selectAccountId } from '../slices/sessionSlice';
import { whenChanged } from './whenChanged';

export function startCrashReportListener(startListening) {
  startListening({
    predicate: whenChanged(selectAccountId),
    effect: (_action, { getState, extra: { services } }) =>
      services.crashReporter.setUserId(selectAccountId(getState())),
  });
}
