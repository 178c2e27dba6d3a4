import { failedWith, failureMessage } from '../../utils/requestFailure';
import { useShowToast } from './useShowToast';

/** For the `catch` of an action that has no form to show its failure in. `retry` is for one whose button may be gone. */
export function useFailureToast(): (error: unknown, retry?: () => unknown) => void {
  const showToast = useShowToast();
  return (error, retry) =>
    showToast({
      icon: 'information-circle-outline',
      message: failureMessage(error),
      action: retry && !failedWith(error, 400, 404, 409) ? { label: 'Try again', onPress: retry } : undefined,
    });
}
