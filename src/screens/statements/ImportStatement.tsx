import { type ReactElement, useState } from 'react';
import type { ImportOutcome } from '../../../core/statements/api';
import { countOf } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { Meter } from '../../components/common/Meter';
import { Notice } from '../../components/common/Notice';
import { OfflineHint } from '../../components/common/OfflineHint';
import { Panel } from '../../components/common/Panel';
import { StackPage } from '../../components/common/StackPage';
import { TextLink } from '../../components/common/TextLink';
import { FormError } from '../../components/forms/FormError';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshot, useToday } from '../../hooks/data/useSnapshot';
import { useShowToast } from '../../hooks/feedback/useShowToast';
import { useShowFoundBills } from '../../hooks/finding/useShowFoundBills';
import { useFileImport } from '../../hooks/statements/useFileImport';
import type { RootPageProps } from '../../navigation/types';
import { DetailRow } from './DetailRow';
import { BalanceStep } from './BalanceStep';
import { FileIntro } from './FileIntro';
import { OptionRows } from './OptionRows';
import { Preview } from './Preview';
import { spanWords } from './statementWords';

export function ImportStatement({ navigation, route }: RootPageProps<'ImportStatement'>): ReactElement {
  const accountId = route.params?.accountId;
  const today = useToday();
  const online = useOnline();
  const showToast = useShowToast();
  const showFoundBills = useShowFoundBills();
  const { step, fileName, share, takesDrops, pick, answer, sendTo, retry, save } = useFileImport(accountId);
  const [saved, setSaved] = useState<ImportOutcome>();
  const savedInto = useSnapshot(({ accounts }) => accounts.find(({ id }) => id === saved?.account.id));

  async function add(): Promise<void> {
    const done = await save();
    if (!done) return;
    showToast({ message: done.added ? `Added ${countOf(done.added, 'transaction')}.` : 'That account is up to date.' });
    if (done.wantedBalance) setSaved(done);
    else if (navigation.isFocused()) showFoundBills();
  }

  function typeInstead(): void {
    if (accountId) navigation.popTo('KeptAccount', { accountId });
    else navigation.replace('NewKeptAccount');
  }

  if (saved?.wantedBalance && savedInto)
    return <BalanceStep account={savedInto} reason={saved.wantedBalance} onDone={showFoundBills} />;

  const shown = 'outcome' in step ? step : undefined;
  const saving = step.name === 'saving';
  const footer = shown ? (
    <>
      <FormError message={shown.problem} />
      <OfflineHint doing="Adding a file" />
      {saving && <Meter label="Adding the transactions" share={share} />}
      <ActionButton
        label={shown.outcome.added ? `Add ${countOf(shown.outcome.added, 'transaction')}` : 'Save'}
        busy={saving}
        disabled={!online}
        onPress={add}
      />
    </>
  ) : (
    (step.name === 'choosing' || step.name === 'refused') && (
      <>
        <OfflineHint doing="Adding a file" />
        <ActionButton
          icon="document-text-outline"
          label={fileName ? 'Choose another file' : 'Choose a file'}
          disabled={!online}
          onPress={() => void pick()}
        />
        <ActionButton variant="quiet" label="Type a balance instead" onPress={typeInstead} />
      </>
    )
  );

  return (
    <StackPage modal title="Add from a file" banner={<ConnectionBanner />} footer={footer}>
      {fileName === undefined ? (
        <FileIntro takesDrops={takesDrops} />
      ) : (
        <Panel flush>
          <DetailRow
            icon="document-text-outline"
            title={fileName}
            subtitle={
              shown
                ? `${countOf(shown.outcome.added + shown.outcome.repeated, 'transaction')} · ${spanWords(shown.outcome, today)}`
                : step.name === 'reading'
                  ? 'Reading it now'
                  : 'Nothing is saved yet'
            }
            trailing={
              <TextLink label="Change" aria-label="Change the file" disabled={saving} onPress={() => void pick()} />
            }
          />
        </Panel>
      )}
      {step.name === 'reading' && <Meter label="Reading the file" share={share} />}
      {step.name === 'refused' && (
        <Notice message={step.message} action={step.canRetry ? { label: 'Try again', onPress: retry } : undefined} />
      )}
      {step.name === 'asking' && <OptionRows question={step.question} onAnswer={answer} />}
      {shown && <Preview outcome={shown.outcome} locked={saving} onAnswer={answer} onSendTo={sendTo} />}
    </StackPage>
  );
}
