import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '../../../core/inbox/api';
import { LIMITS_OF_USE } from '../../../core/limits';
import { groupDigits } from '../../../core/text';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Words } from '../../components/common/Words';
import { TextField } from '../../components/forms/TextField';
import { SPACE } from '../../constants/tokens';
import { useOnline } from '../../hooks/data/useOnline';
import { useSelfSavingNote } from '../../hooks/inbox/useSelfSavingNote';

const { noteLength } = LIMITS_OF_USE;
const NEARLY_FULL = 0.9 * noteLength;

export function NoteField({ transaction }: { transaction: Transaction }): ReactElement {
  const online = useOnline();
  const { text, progress, type, save } = useSelfSavingNote(transaction);
  const status = {
    untouched: text ? 'Saved' : '',
    typing: 'Saving…',
    saved: online ? 'Saved' : 'Saved on this device',
    failed: 'Not saved yet',
  }[progress];

  return (
    <View style={styles.section}>
      <SectionHeading
        quiet
        title="Note"
        trailing={
          <Words variant="caption" tone={progress === 'failed' ? 'amber' : 'secondary'}>
            {status}
          </Words>
        }
      />
      <TextField
        multiline
        hideLabel
        label="Note"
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

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
