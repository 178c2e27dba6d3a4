import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './types';

/** For opening a screen from outside one, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();

export const firstScreenShown = new Promise<void>((resolve) => navigationRef.addListener('ready', () => resolve()));
