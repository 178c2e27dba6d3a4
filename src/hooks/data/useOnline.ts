import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = (): boolean => onlineManager.isOnline();

/** Whether the server can be reached. */
export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, isOnline);
