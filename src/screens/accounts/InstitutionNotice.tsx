import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Institution, InstitutionProblem } from '../../../core/accounts/api';
import { Notice } from '../../components/common/Notice';
import type { IconName } from '../../constants/icons';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshot } from '../../hooks/data/useSnapshot';

type Remedy = 'Reconnect' | 'Link it again' | 'Ask us for help';

const LAST_BALANCE = 'Until then, we’ll use its last balance.';

/** Each title follows the bank's name. */
const NOTICES: Record<InstitutionProblem, { icon: IconName; title: string; message: string; remedy?: Remedy }> = {
  loginExpired: {
    icon: 'link-outline',
    title: 'needs you to sign in again',
    message: LAST_BALANCE,
    remedy: 'Reconnect',
  },
  expiringSoon: {
    icon: 'time-outline',
    title: 'will soon need you to sign in again',
    message: 'Reconnect now to keep it up to date.',
    remedy: 'Reconnect',
  },
  newAccounts: {
    icon: 'add-circle-outline',
    title: 'has a new account',
    message: 'Sign in again to choose whether to share it.',
    remedy: 'Reconnect',
  },
  outage: {
    icon: 'cloud-offline-outline',
    title: 'isn’t answering right now',
    message: 'We’ll keep trying, and use its last balance for now.',
  },
  unsupported: {
    icon: 'help-buoy-outline',
    title: 'can’t be updated any more',
    message: 'We’re using its last balance. We can look into it with you.',
    remedy: 'Ask us for help',
  },
  linkAgain: {
    icon: 'link-outline',
    title: 'needs to be linked again',
    message: `Your notes and reminders will stay. ${LAST_BALANCE}`,
    remedy: 'Link it again',
  },
};

/** What is wrong with a bank's connection and what to do about it, or nothing when all is well. */
export function InstitutionNotice({ institution }: { institution: Institution }): ReactElement | null {
  const navigation = useNavigation();
  const online = useOnline();
  const { id, name, problem, retired } = institution;
  // Its new link may be here already, and the member is being asked.
  const inDoubt = useSnapshot(({ accountDoubts }) => accountDoubts?.some(({ olderId }) => olderId === id));
  if (!problem || retired || inDoubt) return null;

  const { icon, title, message, remedy } = NOTICES[problem];
  const remedies: Record<Remedy, () => void> = {
    Reconnect: () => navigation.navigate('LinkAccount', { institutionId: id }),
    'Link it again': () => navigation.navigate('LinkAccount', { institutionId: id }),
    'Ask us for help': () => navigation.navigate('NewThread', { category: 'problem', institutionName: name }),
  };
  return (
    <Notice
      icon={icon}
      title={`${name} ${title}`}
      message={message}
      action={remedy && { label: remedy, onPress: remedies[remedy], disabled: !online }}
    />
  );
}
