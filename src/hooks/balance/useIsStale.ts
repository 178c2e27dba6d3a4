import type { SmartBalance } from '../../../core/balance/api';
import { isOverADayOld } from '../../utils/instantWords';
import { useClock } from '../device/useClock';

export const useIsStale = ({ lastUpdatedAt }: SmartBalance): boolean =>
  useClock(() => lastUpdatedAt !== null && isOverADayOld(lastUpdatedAt));
