import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents, sumCents } from '../../../core/money';
import type { Reminder } from '../../../core/reminders/api';
import { REMINDER_LIMITS } from '../../../core/reminders/limits';
import { payerKey, payersLike } from '../../../core/reminders/names';
import { personName } from '../../../core/reminders/schemas';
import { evenShareOf, shareIdOf } from '../../../core/reminders/shares';
import { Chip } from '../../components/common/Chips';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TextLink } from '../../components/common/TextLink';
import { FormError } from '../../components/forms/FormError';
import { FormField } from '../../components/forms/FormField';
import { SPACE } from '../../constants/tokens';
import { usePayerNames } from '../../hooks/reminders/useReminders';
import { BeyondCharge } from './BeyondCharge';
import { NAMES_OFFERED } from './PayerField';
import { namesIn, type ReminderValues, splitFrom } from './reminderForm';
import { OwnShareRow, PersonRow } from './ShareRows';
import type { ReminderForm } from './useReminderForm';

const NUMBER_WORDS = 'two three four five six seven eight nine ten'.split(' ');

const waysWords = (ways: number): string => (ways < 2 ? 'Evenly' : `Evenly, ${NUMBER_WORDS[ways - 2] ?? ways} ways`);

/** What the others owe in all, as the form stands. */
export function splitCents(values: ReminderValues, fullCents: number): number {
  const split = splitFrom(values);
  return sumCents(split.amountsCents ?? split.people.map(() => evenShareOf(fullCents, split)), (cents) => cents);
}

/** Those that cannot join stay in the field, which then says why. */
export function addPeople(form: ReminderForm, names: string[]): void {
  const people = [...form.getValues('people')];
  const refused = names.filter((name) => {
    const isNew = people.every((person) => payerKey(person.name) !== payerKey(name));
    const joins = isNew && people.length < REMINDER_LIMITS.peoplePerSplit && personName.isValidSync(name);
    if (joins) people.push({ name, amount: '' });
    return !joins;
  });
  form.setValue('people', people, { shouldDirty: true });
  form.setValue('newName', refused.join(', '), { shouldValidate: refused.length > 0 || form.formState.isSubmitted });
}

interface SplitFieldsProps {
  form: ReminderForm;
  values: ReminderValues;
  fullCents: number;
  /** The reminder being edited. */
  current?: Reminder;
}

export function SplitFields({ form, values, fullCents, current }: SplitFieldsProps): ReactElement {
  const { control, setValue } = form;
  const { people, newName, includeMe, evenly } = values;
  const offered = payersLike(newName, usePayerNames())
    .filter((name) => people.every((person) => payerKey(person.name) !== payerKey(name)))
    .slice(0, NAMES_OFFERED);
  const [noneKnown] = useState(offered.length === 0 && people.length === 0);
  const [asked, ask] = useState(false);
  const typing = noneKnown || asked || newName !== '';
  const split = splitFrom(values);
  const evenCents = evenShareOf(fullCents, split);
  const othersCents = splitCents(values, fullCents);
  const hasPaid = (name: string): boolean =>
    current?.repayments.some(({ shareId }) => shareId === shareIdOf(name)) ?? false;
  const addTyped = (): void => addPeople(form, namesIn(newName));

  function switchAmounts(): void {
    const amount = evenly ? formatCents(evenCents) : '';
    form.clearErrors('people');
    setValue(
      'people',
      people.map(({ name }) => ({ name, amount })),
    );
    setValue('evenly', !evenly, { shouldDirty: true });
  }

  function remove(name: string): void {
    form.clearErrors('people');
    setValue(
      'people',
      people.filter((person) => person.name !== name),
      { shouldDirty: true },
    );
  }

  return (
    <View style={styles.fields}>
      <SectionHeading
        quiet
        title={evenly ? waysWords(split.people.length && split.people.length + Number(includeMe)) : 'By amount'}
        link={fullCents ? { label: evenly ? 'Type amounts' : 'Split evenly', onPress: switchAmounts } : undefined}
      />
      <RowGroup inset={0}>
        <OwnShareRow control={control} evenly={evenly} cents={Math.max(fullCents - othersCents, 0)} />
        {people.map(({ name }, index) => (
          <PersonRow
            key={`${index} ${name}`}
            {...{ control, index, name }}
            evenCents={evenly ? evenCents : undefined}
            onRemove={hasPaid(name) ? undefined : () => remove(name)}
          />
        ))}
      </RowGroup>
      <BeyondCharge cents={othersCents} fullCents={fullCents} />
      {typing ? (
        <FormField
          hideLabel
          control={control}
          name="newName"
          label="Add a name"
          icon="person-add-outline"
          placeholder="Add a name"
          autoFocus={asked}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmitEditing={addTyped}
          suffix={<TextLink label="Add" disabled={!newName.trim()} onPress={addTyped} style={styles.add} />}
        />
      ) : (
        <FormError message={form.formState.errors.newName?.message} />
      )}
      {people.length < REMINDER_LIMITS.peoplePerSplit && (offered.length > 0 || !typing) && (
        <View role="group" aria-label="Add people" style={styles.names}>
          {offered.map((name) => (
            <Chip
              key={name}
              icon="add"
              label={name}
              aria-label={`Add ${name}`}
              onPress={() => addPeople(form, [name])}
            />
          ))}
          {!typing && <Chip icon="add" label="Someone else" onPress={() => ask(true)} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  add: { justifyContent: 'flex-end' },
});
