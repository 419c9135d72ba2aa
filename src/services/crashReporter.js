const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+|\(native)\)?$/;

const LOCAL_REPORTER = {
  recordError(error) {
    if (__DEV__) console.error(error);
  },
  setUserId() {},
};

/**
 * Keeps an error's type, status, code and stack frames. Its message can quote a task, and its other
 * properties can hold a request with a token, as the `cause` of a network error does.
 */
function redactError(error) {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);

  const redactedError = new Error([error.name, error.status, error.code].filter(Boolean).join(' '));
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  redactedError.stack = [redactedError.message, ...frames].join('\n');
  return redactedError;
}

function redactUncaughtErrors() {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
}

function createCrashlyticsReporter() {
  // Importing the package throws in a build that has no Firebase files, where it is not linked.
  const { getCrashlytics, recordError, setUserId } = require('@react-native-firebase/crashlytics');
  // The first call installs the library's handler for uncaught errors.
  const crashlytics = getCrashlytics();
  // Collection is off in debug builds, whose error overlay needs the original message.
  if (!crashlytics.isCrashlyticsCollectionEnabled) return LOCAL_REPORTER;
  redactUncaughtErrors();

  return {
    recordError(error) {
      recordError(crashlytics, redactError(error));
    },
    setUserId(userId) {
      // The library refuses null, and an empty id clears the stored one.
      setUserId(crashlytics, userId ?? '').catch(LOCAL_REPORTER.recordError);
    },
  };
}

/** Both methods return at once. The native SDK stores each report, and uploads it when it can. */
export function createCrashReporter({ isCrashReportingConfigured }) {
  if (!isCrashReportingConfigured) return LOCAL_REPORTER;
  try {
    return createCrashlyticsReporter();
  } catch (error) {
    console.warn('Crashlytics failed to start, so errors are not reported.', error);
    return LOCAL_REPORTER;
  }
}
