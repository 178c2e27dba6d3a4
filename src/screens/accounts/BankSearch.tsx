import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { BankChoice } from '../../../core/accounts/api';
import { LIMITS_OF_USE } from '../../../core/limits';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingQuery } from '../../components/common/AwaitingQuery';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { OfflineHint } from '../../components/common/OfflineHint';
import { RowGroup } from '../../components/common/RowGroup';
import { Words } from '../../components/common/Words';
import { TextField } from '../../components/forms/TextField';
import { useBankSearch, useIsPractice } from '../../hooks/accounts/useBankSearch';
import { useOnline } from '../../hooks/data/useOnline';
import { useCramped } from '../../hooks/look/useCramped';

interface BankSearchProps {
  typed: string;
  onType: (text: string) => void;
  /** With no bank, the member finds theirs on the provider's page. */
  onChoose: (bank?: BankChoice) => void;
}

export function BankSearch({ typed, onType, onChoose }: BankSearchProps): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const cramped = useCramped();
  const practice = useIsPractice();
  const search = useBankSearch(typed);
  const found = search.data;

  return (
    <>
      <TextField
        label="Find your bank"
        icon="search-outline"
        placeholder="Bank, credit union or card"
        hint={practice === false ? 'You’ll sign in on a secure page. We never see your bank password.' : undefined}
        value={typed}
        onChangeText={onType}
        maxLength={LIMITS_OF_USE.institutionNameLength}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {practice && (
        <Notice
          icon="flask-outline"
          title="These are practice banks"
          message="They’re invented, and it’s not real money."
        />
      )}
      <OfflineHint doing="Linking" />
      <AwaitingQuery query={search} />
      {found && found.banks.length > 0 && (
        <RowGroup inset={68}>
          {found.banks.map((bank) => (
            <ListRow
              key={bank.id}
              icon="business-outline"
              iconTone={online ? 'blue' : 'secondary'}
              title={bank.name}
              aria-label={bank.name}
              trailing={!cramped && <Icon name="chevron-forward" size={18} />}
              disabled={!online}
              onPress={() => onChoose(bank)}
            />
          ))}
        </RowGroup>
      )}
      {found?.search && found.banks.length === 0 ? (
        <Words role="status" tone="secondary" align="center">
          {`We didn’t find “${found.search}”. Try a shorter name, or tell us and we’ll look into it.`}
        </Words>
      ) : null}
      {practice === false && (
        <ActionButton
          variant="secondary"
          label="Go on without choosing"
          disabled={!online}
          onPress={() => onChoose()}
        />
      )}
      <ActionButton
        variant="quiet"
        label="Can’t find my bank"
        onPress={() =>
          navigation.navigate('NewThread', { category: 'missingInstitution', institutionName: typed.trim() })
        }
      />
      <ActionButton
        variant="quiet"
        label="Use a statement file instead"
        onPress={() => navigation.navigate('ImportStatement')}
      />
    </>
  );
}
