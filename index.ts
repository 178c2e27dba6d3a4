import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import './src/services/alerts/backgroundTask';
import { configureNetInfo } from './src/services/connection';
import { startCrashReports } from './src/services/crashReports';
import { serverAddressProblem } from './src/services/serverAddress';
import { keepOnDevice } from './src/services/webApp/keepOnDevice';

if (!serverAddressProblem()) configureNetInfo();
startCrashReports();
keepOnDevice();
// The navigator hides the splash once it has a screen to show.
void preventAutoHideAsync();
registerRootComponent(App);
