import { useContext } from 'react';
import type { ToastMessage } from '../../components/modals/ToastBar';
import { ToasterContext } from '../../contexts/ToasterContext';

/** A new toast takes the place of the last. */
export const useShowToast = (): ((toast: ToastMessage) => void) => useContext(ToasterContext).showToast;
