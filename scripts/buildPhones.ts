// Exports the iOS and Android bundles to dist/phones, which catches imports that only the web accepts.
import { exportApp } from './exportApp';

const BUILD = 'dist/phones';

// A release build talks only to HTTPS. Names under .invalid lead nowhere.
process.env.EXPO_PUBLIC_API_URL ||= 'https://server.invalid';
// Metro keeps the last address in its cache, hence --clear.
process.exitCode = exportApp(BUILD, ['--platform', 'ios', '--platform', 'android', '--clear']) ? 0 : 1;
