import { LATER_SCREENS, type LaterScreens } from './laterScreens';

/** A phone has every screen in its bundle. The web twin fetches them after the first screen shows. */
export const laterScreen = <Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] => LATER_SCREENS[name];
