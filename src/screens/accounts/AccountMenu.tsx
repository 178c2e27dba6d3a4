import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Account, Institution } from '../../../core/accounts/api';
import { whyNotJoinable } from '../../../core/accounts/joining';
import { ListRow } from '../../components/common/ListRow';
import { OfflineHint } from '../../components/common/OfflineHint';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow } from '../../components/common/SettingRows';
import { Words } from '../../components/common/Words';
import { Sheet } from '../../components/modals/Sheet';
import { ACCOUNT_ICONS } from '../../constants/icons';
import { useAccountActions } from '../../hooks/accounts/useAccountActions';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshotView } from '../../hooks/data/useSnapshot';
import { whereWords } from '../../utils/accountWords';
import { AccountTypeChoice } from './AccountTypeChoice';
import { JoinPreviewCard } from './JoinPreviewCard';
import { RenameForm } from './RenameForm';

interface AccountMenuProps {
  account: Account;
  institution: Institution;
  onClose: () => void;
}

type Stage = 'menu' | 'rename' | 'chooseOther' | { other: Account };

export function AccountMenu({ account, institution, onClose }: AccountMenuProps): ReactElement {
  const [stage, setStage] = useState<Stage>('menu');
  return (
    <Sheet title={account.name} onClose={onClose}>
      {stage === 'menu' && <Choices account={account} institution={institution} onClose={onClose} onGo={setStage} />}
      {stage === 'rename' && <RenameForm account={account} onDone={() => setStage('menu')} />}
      {stage === 'chooseOther' && <OtherAccounts account={account} onChoose={(other) => setStage({ other })} />}
      {typeof stage === 'object' && <JoinPreviewCard one={account} other={stage.other} onDone={onClose} />}
    </Sheet>
  );
}

function Choices({
  account,
  institution,
  onClose,
  onGo,
}: AccountMenuProps & { onGo: (stage: Stage) => void }): ReactElement {
  const navigation = useNavigation();
  const disabled = !useOnline();
  const { remove } = useAccountActions();
  const { keptByHand } = account;
  return (
    <>
      <Words variant="label">What type of account is this?</Words>
      <AccountTypeChoice account={account} institution={institution} />
      <RowGroup>
        {keptByHand && (
          <LinkRow
            icon="document-text-outline"
            label="Update its balance, or add a file"
            onPress={() => navigation.navigate('KeptAccount', { accountId: account.id })}
          />
        )}
        {keptByHand && (
          <LinkRow icon="pencil-outline" label="Rename" disabled={disabled} onPress={() => onGo('rename')} />
        )}
        <LinkRow
          icon="git-merge-outline"
          label="This is the same account as…"
          hint="If it shows twice"
          disabled={disabled}
          onPress={() => onGo('chooseOther')}
        />
        {keptByHand && (
          <LinkRow
            icon="trash-outline"
            tone="danger"
            label="Remove this account"
            chevron={false}
            disabled={disabled}
            onPress={() => {
              onClose();
              void remove(account);
            }}
          />
        )}
      </RowGroup>
      <OfflineHint doing="Changing an account" />
    </>
  );
}

function OtherAccounts({ account, onChoose }: { account: Account; onChoose: (other: Account) => void }): ReactElement {
  const { accounts = [], institutions = [] } = useSnapshotView().snapshot ?? {};
  const others = accounts.filter((other) => !whyNotJoinable(account, other, institutions));
  if (!others.length) {
    return (
      <Words role="status" tone="secondary">
        There’s no other account that this could be. It would have the same type, and be closed, kept by hand or under
        another login.
      </Words>
    );
  }
  return (
    <>
      <Words variant="label">Which account is it the same as?</Words>
      <RowGroup inset={68}>
        {others.map((other) => (
          <ListRow
            key={other.id}
            icon={ACCOUNT_ICONS[other.type]}
            title={other.name}
            subtitle={whereWords(other, institutions)}
            onPress={() => onChoose(other)}
          />
        ))}
      </RowGroup>
    </>
  );
}
