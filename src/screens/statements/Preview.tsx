import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ACCOUNT_TYPE_NAMES } from '../../../core/accounts/counting';
import { shortDay } from '../../../core/dayWords';
import type { Destination, FileQuestion, ImportOutcome } from '../../../core/statements/api';
import { ActionButton } from '../../components/common/ActionButton';
import { Amount } from '../../components/common/Amount';
import { Icon } from '../../components/common/Icon';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import { Sheet } from '../../components/modals/Sheet';
import { ACCOUNT_ICONS } from '../../constants/icons';
import { useSnapshot, useToday } from '../../hooks/data/useSnapshot';
import { useCramped } from '../../hooks/look/useCramped';
import { movementIcon } from '../../utils/transactionLook';
import { DetailRow } from './DetailRow';
import { Changes } from './Changes';
import { DestinationSheet } from './DestinationSheet';
import { OptionRows } from './OptionRows';
import { PracticeNote } from './PracticeNote';
import { keptWords } from './statementWords';

interface PreviewProps {
  outcome: ImportOutcome;
  /** It is being saved, so nothing can be changed. */
  locked: boolean;
  onAnswer: (name: FileQuestion['name'], value: string) => void;
  onSendTo: (destination: Destination) => void;
}

export function Preview({ outcome, locked, onAnswer, onSendTo }: PreviewProps): ReactElement {
  const { account, newest, cautions, settled } = outcome;
  const today = useToday();
  const navigation = useNavigation();
  const kept = (useSnapshot(({ accounts }) => accounts) ?? []).filter(({ keptByHand }) => keptByHand);
  const known = kept.find(({ id }) => id === account.id);
  const [sheet, setSheet] = useState<'destination' | 'reading'>();
  const cramped = useCramped();
  const doubt = { label: 'Something looks wrong', onPress: () => setSheet('reading') };
  const close = (): void => setSheet(undefined);

  return (
    <>
      <RowGroup title="Into">
        <DetailRow
          icon={ACCOUNT_ICONS[account.type]}
          title={account.name}
          subtitle={known ? keptWords(known, today) : `New account · ${ACCOUNT_TYPE_NAMES[account.type]}`}
          trailing={!cramped && <Icon name="chevron-forward" size={16} />}
          disabled={locked}
          onPress={() => setSheet('destination')}
        />
      </RowGroup>
      <SectionHeading quiet title="What will change" />
      <Changes outcome={outcome} />
      {cautions.map((caution) => (
        <Notice key={caution} message={caution} />
      ))}
      <PracticeNote />
      <SectionHeading quiet title="The newest" link={locked || cramped ? undefined : doubt} />
      <RowGroup inset={68}>
        {newest.map((row, index) => {
          const { name, tone } = movementIcon(
            { ...row, bankText: undefined, category: row.category ?? undefined },
            account.type,
          );
          return (
            <DetailRow
              key={index}
              icon={name}
              iconTone={tone}
              title={row.merchant}
              subtitle={shortDay(row.date, today) + (row.pending ? ' · Pending' : '')}
              trailing={<Amount movement cents={row.amountCents} />}
            />
          );
        })}
      </RowGroup>
      {cramped && !locked && <TextLink {...doubt} />}
      <Words variant="caption" tone="secondary" align="center">
        You can undo this. We don’t keep the file.
      </Words>

      {sheet === 'destination' && (
        <DestinationSheet current={account} kept={kept} onChoose={onSendTo} onClose={close} />
      )}
      {sheet === 'reading' && (
        <Sheet title="How we read this file" onClose={close}>
          {settled.map((question) => (
            <OptionRows key={question.name} question={question} answer={question.answer} onAnswer={onAnswer} />
          ))}
          <Words variant="small" tone="secondary">
            If the balance is off, add the file and then type the balance. For anything else, try your bank’s OFX or QFX
            download, or tell us.
          </Words>
          <ActionButton
            variant="secondary"
            label="Ask us for help"
            onPress={() => navigation.navigate('NewThread', { category: 'problem' })}
          />
        </Sheet>
      )}
    </>
  );
}
