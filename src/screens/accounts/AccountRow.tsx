import type { ReactElement } from 'react';
import type { Account, Institution } from '../../../core/accounts/api';
import { Amount } from '../../components/common/Amount';
import { ListRow } from '../../components/common/ListRow';
import { Words } from '../../components/common/Words';
import { ACCOUNT_ICONS } from '../../constants/icons';
import { balanceAgeWords, balanceWords, typeAndMask } from '../../utils/accountWords';

interface AccountRowProps {
  account: Account;
  institution: Institution;
  onPress?: () => void;
}

export function AccountRow({ account, institution, onPress }: AccountRowProps): ReactElement {
  const { cents, caption } = balanceWords(account, institution);
  const age = balanceAgeWords(account, institution);
  return (
    <ListRow
      icon={ACCOUNT_ICONS[account.type]}
      iconTone={account.closed || institution.retired ? 'secondary' : 'blue'}
      title={account.name}
      subtitle={
        <Words variant="small" tone="secondary">
          {age ? `${typeAndMask(account)}\n${age}` : typeAndMask(account)}
        </Words>
      }
      onPress={onPress}
      trailing={
        <>
          {cents !== undefined && <Amount cents={cents} />}
          <Words variant="caption" tone="secondary">
            {caption}
          </Words>
        </>
      }
    />
  );
}
