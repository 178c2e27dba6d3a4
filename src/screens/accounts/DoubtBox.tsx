import { type ReactElement, useState } from 'react';
import type { Account, AccountDoubt } from '../../../core/accounts/api';
import { QuestionBox } from '../../components/common/QuestionBox';
import { Sheet } from '../../components/modals/Sheet';
import { useAccountActions } from '../../hooks/accounts/useAccountActions';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { nameAndMask, namesOf } from '../../utils/accountWords';
import { JoinPreviewCard } from './JoinPreviewCard';

export const doubtKey = ({ olderId, newerId }: AccountDoubt): string => `same ${olderId} ${newerId}`;

export function FirstDoubt(): ReactElement | null {
  const doubt = useSnapshot(({ accountDoubts }) => accountDoubts?.[0]);
  return doubt ? <DoubtBox key={doubtKey(doubt)} doubt={doubt} /> : null;
}

export function DoubtBox({ doubt }: { doubt: AccountDoubt }): ReactElement {
  return doubt.about === 'login' ? <SameLogin doubt={doubt} /> : <SameAccount doubt={doubt} />;
}

function heldOutWords(accounts: Account[]): string {
  const heldOut = accounts.filter(({ awaitsAnswer, includedInSmartBalance }) => awaitsAnswer && includedInSmartBalance);
  return heldOut.length ? ` Until you say, we leave ${namesOf(heldOut)} out.` : '';
}

function SameLogin({ doubt }: { doubt: AccountDoubt }): ReactElement {
  const { answer } = useAccountActions();
  const accounts = useSnapshot((snapshot) => snapshot.accounts) ?? [];
  const bank = useSnapshot(({ institutions }) => institutions.find(({ id }) => id === doubt.olderId)?.name);
  const old = accounts.filter(({ institutionId, closed }) => institutionId === doubt.olderId && !closed);
  return (
    <QuestionBox
      question={`Is this the same ${bank} login as before?`}
      detail={`If so, we’ll mark the accounts it no longer lists as closed.${heldOutWords(old)}`}
      yesLabel="Yes, the same"
      noLabel="No, another"
      onYes={() => answer(doubt, true)}
      onNo={() => answer(doubt, false)}
      disabled={!useOnline()}
    />
  );
}

function SameAccount({ doubt }: { doubt: AccountDoubt }): ReactElement | null {
  const { answer } = useAccountActions();
  const online = useOnline();
  const [previewing, setPreviewing] = useState(false);
  const accounts = useSnapshot((snapshot) => snapshot.accounts) ?? [];
  const [older, newer] = [doubt.olderId, doubt.newerId].map((id) => accounts.find((account) => account.id === id));
  if (!older || !newer) return null;

  const which = older.keptByHand ? 'you keep by hand' : older.closed ? 'that just closed' : 'under your other login';
  const close = (): void => setPreviewing(false);
  return (
    <>
      <QuestionBox
        question={`Is ${nameAndMask(newer)} the same account as ${nameAndMask(older)}?`}
        detail={`That’s the one ${which}.${heldOutWords([older])}`}
        yesLabel="Yes, the same"
        noLabel="No, another"
        onYes={() => setPreviewing(true)}
        onNo={() => answer(doubt, false)}
        disabled={!online}
      />
      {previewing && (
        <Sheet title="Join these accounts" onClose={close}>
          <JoinPreviewCard one={older} other={newer} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
