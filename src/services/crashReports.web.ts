// Bugsnag's Expo library runs only on phones, so a browser reports nothing.
import type * as OnPhones from './crashReports';

export const startCrashReports: typeof OnPhones.startCrashReports = () => {};
export const reportCrashesAs: typeof OnPhones.reportCrashesAs = () => {};
export const reportCrash: typeof OnPhones.reportCrash = () => {};
