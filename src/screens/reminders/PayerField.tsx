import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { payersLike } from '../../../core/reminders/names';
import { Chip } from '../../components/common/Chips';
import { FormField } from '../../components/forms/FormField';
import { SPACE, TOUCH_TARGET } from '../../constants/tokens';
import { usePayerNames } from '../../hooks/reminders/useReminders';
import type { ReminderValues } from './reminderForm';

export const NAMES_OFFERED = 8;

interface PayerFieldProps {
  control: Control<ReminderValues>;
  onDone: () => void;
}

export function PayerField({ control, onDone }: PayerFieldProps): ReactElement {
  const { value: typed, onChange } = useController({ control, name: 'fromWhom' }).field;
  const names = usePayerNames();

  return (
    <View style={styles.field}>
      <FormField
        optional
        control={control}
        name="fromWhom"
        label="From whom"
        icon="person-outline"
        placeholder="A friend, work, insurance"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onDone}
      />
      {names.some(Boolean) && (
        <ScrollView
          horizontal
          role="group"
          aria-label="Names used before"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.names}
        >
          {payersLike(typed, names)
            .slice(0, NAMES_OFFERED)
            .map((name) => (
              <Chip key={name} label={name} selected={name === typed} onPress={() => onChange(name)} />
            ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  // It keeps its height while typing narrows the names, so the field does not jump.
  strip: { minHeight: TOUCH_TARGET, marginHorizontal: -SPACE.lg },
  names: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
