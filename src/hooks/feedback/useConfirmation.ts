import { useContext } from 'react';
import { type AskToConfirm, ConfirmationContext } from '../../contexts/ConfirmationContext';

export const useConfirmation = (): AskToConfirm => useContext(ConfirmationContext);
