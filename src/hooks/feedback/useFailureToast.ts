import { failureMessage } from '../../utils/requestFailure';
import { useShowToast } from './useShowToast';

/** For the `catch` of an action that has no form to show its failure in. */
export function useFailureToast(): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => showToast({ icon: 'information-circle-outline', message: failureMessage(error) });
}
