import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { firstScreenShown } from './src/navigation/navigationRef';
import './src/services/alerts/backgroundTask';
// It must be listening when a tapped notification opens the page.
import './src/services/alerts/notifier';
import { configureNetInfo } from './src/services/connection';
import { startCrashReports } from './src/services/crashReports';
import { keepOnDevice } from './src/services/webApp/keepOnDevice';

configureNetInfo();
startCrashReports();
keepOnDevice(firstScreenShown);
// The navigator hides the splash once it has a screen to show.
void preventAutoHideAsync();
registerRootComponent(App);
