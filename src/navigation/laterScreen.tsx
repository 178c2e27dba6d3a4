import * as screens from './laterScreens';

/** A phone has every screen in its bundle. The web twin fetches them after the first screen shows. */
export const laterScreen = <Name extends keyof typeof screens>(name: Name): (typeof screens)[Name] => screens[name];
