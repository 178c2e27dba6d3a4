import type { ComponentType } from 'react';
import * as screens from './laterScreens';

/** A phone has every screen in its bundle. The web twin fetches them after the first screen shows. */
export const laterScreen = (name: keyof typeof screens): ComponentType => screens[name] as ComponentType;
