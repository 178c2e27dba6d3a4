import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';

// The navigator hides the splash once it has a screen to show.
void preventAutoHideAsync();
registerRootComponent(App);
