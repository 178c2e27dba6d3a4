import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '../../../core/inbox/api';
import { LIMITS_OF_USE } from '../../../core/limits';
import { groupDigits } from '../../../core/text';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Words } from '../../components/common/Words';
import { TextField } from '../../components/forms/TextField';
import { SPACE } from '../../constants/tokens';
import { useClearOfToasts } from '../../hooks/alerts/useClearOfToasts';
import { useSelfSavingNote } from '../../hooks/inbox/useSelfSavingNote';

const { noteLength } = LIMITS_OF_USE;
const NEARLY_FULL = 0.9 * noteLength;

/** A transfer shows its other side's note too, if that has one. Key it by the transaction's id. */
export function Notes({
  transaction,
  otherSide,
}: {
  transaction: Transaction;
  otherSide: Transaction | null;
}): ReactElement {
  const clearOfToasts = useClearOfToasts();
  // Once shown it stays, also while it is emptied and typed again.
  const [otherNoted, setOtherNoted] = useState(false);
  if (otherSide?.note && !otherNoted) setOtherNoted(true);
  return (
    <View ref={clearOfToasts} style={styles.notes}>
      {otherSide && otherNoted && (
        <NoteField
          key={otherSide.id}
          transaction={otherSide}
          title={`Note on the money ${otherSide.amountCents < 0 ? 'out' : 'in'}`}
        />
      )}
      <NoteField transaction={transaction} title="Note" />
    </View>
  );
}

function NoteField({ transaction, title }: { transaction: Transaction; title: string }): ReactElement {
  const { text, progress, type, save } = useSelfSavingNote(transaction);
  const status = {
    typing: 'Saving…',
    onDevice: 'Saved on this device',
    saved: text ? 'Saved' : '',
    failed: 'Not saved',
  }[progress];

  return (
    <View style={styles.section}>
      <SectionHeading
        quiet
        title={title}
        trailing={
          <Words variant="caption" tone={progress === 'failed' ? 'amber' : 'secondary'}>
            {status}
          </Words>
        }
      />
      <TextField
        multiline
        hideLabel
        label={title}
        placeholder="Anything you’d like to remember"
        value={text}
        onChangeText={type}
        onBlur={save}
        maxLength={noteLength}
        hint={
          text.length > NEARLY_FULL ? `${groupDigits(text.length)} of ${groupDigits(noteLength)} characters` : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: SPACE.md }, section: { gap: SPACE.sm } });
