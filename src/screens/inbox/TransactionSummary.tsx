import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Transaction } from '../../../core/inbox/api';
import { formatCents } from '../../../core/money';
import { Amount } from '../../components/common/Amount';
import { Icon, IconDisc } from '../../components/common/Icon';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { CORNER, SPACE } from '../../constants/tokens';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { themedStyles } from '../../hooks/look/usePalette';
import { namesOf, transactionIcon } from '../../utils/transactionLook';

function remarkOn({ released, earlier, pending }: Transaction): string | null {
  if (released) return 'Your bank released this, so no money moved';
  if (!earlier) return null;
  const was = `Was ${formatCents(Math.abs(earlier.amountCents))}`;
  if (!earlier.pending) return `${was} before your bank corrected it`;
  return pending ? `${was} at first` : `${was} while pending`;
}

export function TransactionSummary({ transaction }: { transaction: Transaction }): ReactElement {
  const styles = useStyles();
  const { accountId, amountCents, transferId, released } = transaction;
  const accounts = useSnapshot((snapshot) => snapshot.accounts);
  const { title, place } = namesOf(transaction, accounts);
  const remark = transferId ? place : remarkOn(transaction);
  return (
    <Panel raised style={styles.card}>
      <IconDisc size={56} {...transactionIcon(transaction, accounts?.find(({ id }) => id === accountId)?.type)} />
      <Words level={2} variant="section" align="center" style={styles.merchant}>
        {title}
      </Words>
      <Amount
        movement={!transferId}
        variant="balance"
        weight="bold"
        cents={transferId ? Math.abs(amountCents) : amountCents}
        {...(released && { tone: 'secondary' })}
      />
      {remark && (
        <View style={styles.remark}>
          {!transferId && <Icon name="information-circle-outline" size={16} tone="blue" />}
          <Words variant="small" style={styles.remarkWords}>
            {remark}
          </Words>
        </View>
      )}
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { alignItems: 'center', paddingVertical: SPACE.xl },
  merchant: { marginTop: SPACE.md, maxWidth: '100%' },
  remark: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: CORNER.lg,
    backgroundColor: palette.blueTint,
  },
  remarkWords: { flexShrink: 1 },
}));
