import {Platform} from 'react-native';
import {version} from '../../package.json';
import {loadSentry} from './loadSentry';
import {scrubReport, scrubUrl} from './scrubReport';

const FAILED_REQUEST = 'failed-request';

/** @type {Promise<object|undefined>|undefined} set once there is a DSN */
let started;

const start = async (dsn) => {
  const {Sentry, platformOptions} = await loadSentry();
  Sentry.init({
    ...platformOptions,
    dsn,
    release: `virtual-buzzer@${version}`,
    initialScope: {tags: {platform: Platform.OS}},
    sendDefaultPii: false,
    sendClientReports: false,
    // The SDK's own breadcrumbs record taps, console lines and addresses.
    beforeBreadcrumb: (crumb) =>
      crumb.category === FAILED_REQUEST ? crumb : null,
    beforeSend: scrubReport,
  });
  return Sentry;
};

const startCrashReports = (dsn) => {
  if (dsn) {
    // The app works on without reports if the SDK can't be loaded.
    started ??= start(dsn).catch(() => undefined);
  }
};

const reportError = async (error) => (await started)?.captureException(error);

const noteFailedRequest = async ({method, url, status}) =>
  (await started)?.addBreadcrumb({
    category: FAILED_REQUEST,
    type: 'http',
    level: 'warning',
    data: {
      method: method?.toUpperCase(),
      url: scrubUrl(url),
      status_code: status,
    },
  });

export {startCrashReports, reportError, noteFailedRequest};
