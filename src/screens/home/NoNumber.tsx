import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countableAccounts, countedAccounts, withoutBalance } from '../../../core/accounts/counting';
import type { Ledger } from '../../../core/balance/smartBalance';
import { ActionButton } from '../../components/common/ActionButton';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useOnline } from '../../hooks/data/useOnline';
import { isDownloading } from './homeWords';
import { Questions } from './Questions';

interface Reason {
  title: string;
  message: string;
  remedy?: { label: string; screen: ['Formula'] | ['LinkAccount'] | ['KeptAccount', { accountId: string }] };
}

function reasonFor({ accounts, institutions }: Ledger): Reason {
  const unknown = withoutBalance(countedAccounts(accounts, institutions));
  const missing = unknown.find(({ type }) => type === 'checking') ?? unknown[0];
  if (missing?.keptByHand) {
    return {
      title: `${missing.name} needs a balance.`,
      message: 'Type what your bank shows, and your number will be here.',
      remedy: { label: 'Type the balance', screen: ['KeptAccount', { accountId: missing.id }] },
    };
  }
  if (missing || (!accounts.length && institutions.some(isDownloading))) {
    return {
      title: 'Your balance is on its way.',
      message: `Your bank hasn’t sent ${missing ? `one for ${missing.name}` : 'it'} yet. It will show here as soon as it does.`,
    };
  }
  if (countableAccounts(accounts, institutions).length) {
    return {
      title: 'No account is counted yet.',
      message: 'Choose which checking accounts and cards go into your number.',
      remedy: { label: 'Choose accounts', screen: ['Formula'] },
    };
  }
  const remedy: Reason['remedy'] = { label: 'Link an account', screen: ['LinkAccount'] };
  if (institutions.every(({ retired }) => retired)) {
    const why = institutions.every(({ practice }) => practice)
      ? 'Practice money no longer counts.'
      : 'Your banks are no longer connected.';
    return { title: 'There’s nothing to count right now.', message: `${why} Link a bank to see your balance.`, remedy };
  }
  return {
    title: 'There’s nothing to count yet.',
    message: 'Your number comes from open checking accounts and cards. Savings and investments always stay out.',
    remedy,
  };
}

/** In place of the number, when banks are linked but give nothing to make it from. */
export function NoNumber({ ledger }: { ledger: Ledger }): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const { title, message, remedy } = reasonFor(ledger);
  return (
    <Panel raised role="region" aria-label="Smart balance" style={styles.card}>
      <Words level={2} variant="label" tone="secondary">
        Smart balance
      </Words>
      <Words variant="heading">{title}</Words>
      <Words variant="small" tone="secondary">
        {message}
      </Words>
      <Questions />
      {remedy && (
        <ActionButton
          compact
          label={remedy.label}
          disabled={remedy.screen[0] === 'LinkAccount' && !online}
          onPress={() => navigation.navigate(...remedy.screen)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
