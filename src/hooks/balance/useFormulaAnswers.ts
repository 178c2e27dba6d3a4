import type { Payday } from '../../../core/balance/api';
import { deletePayDownOffer } from '../../services/api/balance';
import { putSettings } from '../../services/api/settings';
import { useServerAction } from '../data/useServerAction';
import { useFailureToast } from '../feedback/useFailureToast';

interface FormulaAnswers {
  confirmPay(payday: Payday): Promise<void>;
  declinePayDown(cardId: string): Promise<void>;
}

/** The answers to Home's questions about pay and cards. A failure is shown, and leaves the question. */
export function useFormulaAnswers(): FormulaAnswers {
  const save = useServerAction(putSettings);
  const decline = useServerAction(deletePayDownOffer);
  const showFailure = useFailureToast();
  return {
    confirmPay: (payday) => save({ payday }).catch(showFailure),
    declinePayDown: (cardId) => decline(cardId).catch(showFailure),
  };
}
