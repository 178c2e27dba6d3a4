import { useContext } from 'react';
import { AppearanceContext, type AppearanceControl } from '../../contexts/AppearanceContext';

export const useAppearance = (): AppearanceControl => useContext(AppearanceContext);
