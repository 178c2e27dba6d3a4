import type { SupportCategory, Thread } from '../../../core/support/api';
import type { IconName } from '../../constants/icons';

export const CATEGORY_LOOKS: Record<SupportCategory, { label: string; icon: IconName }> = {
  feedback: { label: 'Feedback', icon: 'chatbubble-outline' },
  problem: { label: 'Problem', icon: 'help-buoy-outline' },
  missingInstitution: { label: 'Missing bank', icon: 'business-outline' },
};

export const STATUS_NAMES: Record<Thread['status'], string> = {
  open: 'Open',
  answered: 'Answered',
  resolved: 'Resolved',
};

export function threadTitle({ category, institutionName }: Thread): string {
  const { label } = CATEGORY_LOOKS[category];
  return institutionName ? `${label}: ${institutionName}` : label;
}
