import {useEffect} from 'react';

import {useConfig} from '../api/config';
import {startCrashReports} from '../native/crashReports';

const useCrashReports = () => {
  const {sentryDsn} = useConfig();
  useEffect(() => startCrashReports(sentryDsn), [sentryDsn]);
};

export default useCrashReports;
