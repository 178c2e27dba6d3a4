import type Ionicons from '@expo/vector-icons/Ionicons';
import type { AccountType } from '../../core/accounts/api';
import type { LookReason } from '../../core/inbox/api';
import type { SpendingKind } from '../../core/inbox/spendingKinds';
import type { Tone } from './palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ACCOUNT_ICONS: Record<AccountType, IconName> = {
  checking: 'wallet-outline',
  savings: 'leaf-outline',
  investment: 'trending-up-outline',
  creditCard: 'card-outline',
  other: 'business-outline',
};

export interface IconLook {
  name: IconName;
  tone: Tone;
}

export const KIND_ICONS: Record<SpendingKind, IconLook> = {
  groceries: { name: 'cart-outline', tone: 'teal' },
  eatingOut: { name: 'restaurant-outline', tone: 'pink' },
  gettingAround: { name: 'car-outline', tone: 'sky' },
  travel: { name: 'airplane-outline', tone: 'sky' },
  shops: { name: 'bag-handle-outline', tone: 'blue' },
  fun: { name: 'film-outline', tone: 'violet' },
  health: { name: 'medkit-outline', tone: 'teal' },
  care: { name: 'barbell-outline', tone: 'violet' },
  home: { name: 'home-outline', tone: 'pink' },
  utilities: { name: 'flash-outline', tone: 'sky' },
  services: { name: 'briefcase-outline', tone: 'violet' },
  fees: { name: 'receipt-outline', tone: 'amber' },
  cash: { name: 'cash-outline', tone: 'teal' },
};

export const REASON_ICONS: Record<LookReason, IconName> = {
  fee: 'receipt-outline',
  duplicate: 'copy-outline',
  priceRise: 'trending-up-outline',
  returned: 'return-down-back-outline',
  largeNew: 'sparkles-outline',
  grew: 'resize-outline',
};
