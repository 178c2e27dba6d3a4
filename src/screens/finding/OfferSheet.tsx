import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { scheduleWords } from '../../../core/bills/schedule';
import { billFields } from '../../../core/bills/schemas';
import { shortDay } from '../../../core/dayWords';
import { typedAmount } from '../../../core/fields';
import { asBillName, type BillChoice, type OfferEdit, type PayChoice } from '../../../core/finding/choices';
import { formatCents, readTypedAmount } from '../../../core/money';
import { ActionButton } from '../../components/common/ActionButton';
import { Amount } from '../../components/common/Amount';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Words } from '../../components/common/Words';
import { AmountField } from '../../components/forms/AmountField';
import { FormField } from '../../components/forms/FormField';
import { Sheet } from '../../components/modals/Sheet';
import { SPACE } from '../../constants/tokens';
import { useSnapshot, useToday } from '../../hooks/data/useSnapshot';
import { useConfirmation } from '../../hooks/feedback/useConfirmation';
import { DISCARD_CHANGES } from '../../hooks/forms/useLeaveGuard';
import { payLine } from './offerWords';

const resolver = yupResolver(object({ name: billFields.name, amount: typedAmount(billFields.amountCents) }));

interface OfferSheetProps {
  offer: BillChoice | PayChoice;
  onEdit(edit: OfferEdit): void;
  onClose(): void;
}

/** One offer with the payments behind it. Nothing here is saved until the page's own button is pressed. */
export function OfferSheet({ offer, onEdit, onClose }: OfferSheetProps): ReactElement {
  const today = useToday();
  const confirm = useConfirmation();
  const bill = 'schedule' in offer ? offer : null;
  const accountName = useSnapshot(({ accounts }) => accounts.find(({ id }) => id === bill?.accountId)?.name);
  const form = useForm({
    defaultValues: { name: asBillName(offer.name), amount: formatCents(offer.amountCents) },
    resolver,
  });
  const { isDirty } = form.formState;

  function finish(edit: OfferEdit): void {
    onEdit(edit);
    onClose();
  }

  const keep = form.handleSubmit(({ name, amount }) => {
    const amountCents = readTypedAmount(amount).cents ?? offer.amountCents;
    finish({
      ticked: true,
      ...(bill && name.trim() !== offer.name && { name: name.trim() }),
      ...(amountCents !== offer.amountCents && { amountCents }),
    });
  });

  async function close(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_CHANGES))) onClose();
  }

  const footer = (
    <>
      <ActionButton label="Keep it" onPress={() => keep()} />
      <ActionButton
        variant="quiet"
        label={bill ? 'It isn’t a bill' : 'It isn’t my pay'}
        onPress={() => finish({ ticked: false })}
      />
    </>
  );
  const varyingHint = bill?.varies ? 'It varies, so this is the highest of the last three.' : undefined;
  return (
    <Sheet title={offer.name} onClose={close} footer={footer}>
      <Words tone="secondary">
        {'schedule' in offer
          ? `${scheduleWords(offer.schedule)}${accountName ? `, from ${accountName}` : ''}`
          : payLine(offer, today)}
      </Words>
      {bill && <FormField control={form.control} name="name" label="Name" />}
      <FormField
        as={AmountField}
        control={form.control}
        name="amount"
        label="Amount"
        hint={bill ? varyingHint : 'The lowest of your last three, to be safe.'}
        onSubmitEditing={() => keep()}
      />
      {bill && (
        <View style={styles.payments}>
          <SectionHeading quiet title="The payments behind it" />
          {bill.payments.map(({ date, amountCents }) => (
            <View key={date} accessible style={styles.payment}>
              <Words>{shortDay(date, today)}</Words>
              <Amount weight="medium" cents={-amountCents} />
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  payments: { gap: SPACE.sm },
  payment: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
});
