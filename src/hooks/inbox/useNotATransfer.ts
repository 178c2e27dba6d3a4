import { deleteNotTransfer, putNotTransfer } from '../../services/api/transactions';
import { useServerAction } from '../data/useServerAction';
import { useFailureToast } from '../feedback/useFailureToast';
import { useShowToast } from '../feedback/useShowToast';

/** Parts the two sides of a transfer, with an Undo toast. It needs the server. */
export function useNotATransfer(): (id: string, otherId: string) => Promise<void> {
  const part = useServerAction(putNotTransfer);
  const rejoin = useServerAction(deleteNotTransfer);
  const showToast = useShowToast();
  const showFailure = useFailureToast();
  return (id, otherId) => {
    const undo = (): Promise<void> => rejoin(id, otherId).catch((error: unknown) => showFailure(error, undo));
    const action = { label: 'Undo', onPress: undo };
    return part(id, otherId).then(() => showToast({ message: 'They’re two transactions now', action }), showFailure);
  };
}
