import Bugsnag from '@bugsnag/expo';

const APP_FIELDS = ['version', 'releaseStage', 'versionCode', 'bundleVersion'];
const DEVICE_FIELDS = ['manufacturer', 'model', 'osName', 'osVersion', 'runtimeVersions'];
const FRAME_FIELDS = ['file', 'method', 'lineNumber', 'columnNumber'];

const CLASS_NAME = /^\w*(Error|Exception)$/;
const CODE_FILE = /\.(js|bundle|jsbundle|hbc)(\?|$)/;

const pick = (source, fields) => Object.fromEntries(fields.map((field) => [field, source[field]]));

// A message may quote what a user typed, and its further lines can be mistaken for stack frames.
const toAllowedException = ({ errorClass, type, stacktrace }) => ({
  errorClass: CLASS_NAME.test(errorClass) ? errorClass : 'Error',
  type,
  stacktrace: stacktrace
    .filter(({ file }) => CODE_FILE.test(file))
    .map((frame) => pick(frame, FRAME_FIELDS)),
});

// An event is sent as its JSON, so whatever is not named here cannot leave the phone.
const keepAllowedFields = (event) => {
  const report = event.toJSON();
  event.toJSON = () => ({
    ...pick(report, ['payloadVersion', 'severity', 'severityReason', 'unhandled']),
    exceptions: report.exceptions.map(toAllowedException),
    app: pick(report.app, APP_FIELDS),
    device: pick(report.device, DEVICE_FIELDS),
  });
};

/** @returns {CrashReports} */
export const startCrashReports = (apiKey) => {
  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: keepAllowedFields,
  });

  return { report: (error) => client.notify(error) };
};
