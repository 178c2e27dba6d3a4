import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../../core/accounts/api';
import { AwaitingQuery } from '../../components/common/AwaitingQuery';
import { RowGroup } from '../../components/common/RowGroup';
import { Words } from '../../components/common/Words';
import { SaveBar } from '../../components/forms/SaveBar';
import { SPACE } from '../../constants/tokens';
import { useJoining } from '../../hooks/accounts/useJoining';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { joinWords } from '../../utils/accountWords';
import { AccountRow } from './AccountRow';

/** What joining two accounts would do, and the button that does it. It goes in a sheet. */
export function JoinPreviewCard({
  one,
  other,
  onDone,
}: {
  one: Account;
  other: Account;
  onDone: () => void;
}): ReactElement {
  const institutions = useSnapshot((snapshot) => snapshot.institutions) ?? [];
  const { preview, ...submission } = useJoining(one, other, onDone);
  return (
    <>
      <RowGroup inset={68}>
        {[one, other].flatMap((account) => {
          const institution = institutions.find(({ id }) => id === account.institutionId);
          return institution ? <AccountRow key={account.id} account={account} institution={institution} /> : [];
        })}
      </RowGroup>
      <AwaitingQuery query={preview} />
      {preview.data && (
        <>
          <View style={styles.lines}>
            {joinWords(preview.data).map((line) => (
              <Words key={line} variant="small">
                {line}
              </Words>
            ))}
          </View>
          <SaveBar label="Join them" {...submission} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACE.sm } });
