import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Account, ACCOUNT_TYPES, type Institution } from '../../../core/accounts/api';
import { ACCOUNT_TYPE_NAMES } from '../../../core/accounts/counting';
import { ChipGroup } from '../../components/common/Chips';
import { Words } from '../../components/common/Words';
import { FormError } from '../../components/forms/FormError';
import { SPACE } from '../../constants/tokens';
import { useAccountType } from '../../hooks/accounts/useAccountType';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { effectWords } from '../../utils/accountWords';

const OPTIONS = ACCOUNT_TYPES.map((value) => ({ value, label: ACCOUNT_TYPE_NAMES[value] }));

/** Saves a type as it is chosen, and says what that does to the number. */
export function AccountTypeChoice({
  account,
  institution,
}: {
  account: Account;
  institution: Institution;
}): ReactElement {
  const { shown, problem, choose } = useAccountType(account);
  const subtractCards = useSnapshot(({ settings }) => settings.subtractCards) ?? true;
  const online = useOnline();
  return (
    <View style={styles.choice}>
      {!account.foreign && (
        <ChipGroup
          label={`Type of ${account.name}`}
          options={OPTIONS}
          value={shown.type}
          onChange={choose}
          disabled={!online}
        />
      )}
      <Words aria-live="polite" variant="small" tone="secondary">
        {effectWords(shown, institution, subtractCards)}
      </Words>
      <FormError message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACE.sm } });
