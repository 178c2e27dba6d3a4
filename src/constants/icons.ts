import type Ionicons from '@expo/vector-icons/Ionicons';
import type { AccountType } from '../../core/accounts/api';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ACCOUNT_ICONS: Record<AccountType, IconName> = {
  checking: 'wallet-outline',
  savings: 'leaf-outline',
  investment: 'trending-up-outline',
  creditCard: 'card-outline',
  other: 'business-outline',
};
