import { startTransition, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { Inclusion } from '../../../core/balance/api';
import {
  cardKey,
  choicesOf,
  type DatedLedger as LedgerOfDay,
  formulaChange,
  type FormulaChoices,
  hasUnsaved,
  ledgerAfter,
  openCards,
  type Switches,
} from '../../../core/balance/formulaChoices';
import { putSettings } from '../../services/api/settings';
import { newId } from '../../utils/newId';
import { createStore, type Store } from '../../utils/store';
import { useServerAction } from '../data/useServerAction';
import { useShowToast } from '../feedback/useShowToast';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { type Submission, useSubmit } from '../forms/useSubmit';
import { formulaResolver } from './formulaForm';
import type { DatedLedger } from './useLedger';

export interface FormulaDraft {
  ledger: DatedLedger;
  form: UseFormReturn<FormulaChoices>;
  /** Apart from the form, so that one of hundreds of switches can change without the others hearing of it. */
  switches: Store<Switches>;
  formId: string;
}

/**
 * The member's unsaved choices. Those that they have not touched follow what is saved, also from another device.
 * Whoever holds the draft is not redrawn when they change.
 */
export function useFormulaDraft(ledger: DatedLedger, payDownId?: string): FormulaDraft {
  const values = useMemo(() => choicesOf(ledger), [ledger]);
  const form = useForm({
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: formulaResolver,
    context: { today: ledger.today },
    mode: 'onTouched',
  });
  const [own] = useState(() => ({ switches: createStore<Switches>({}), formId: newId() }));

  const [toPayDown] = useState(() => openCards(ledger).find(({ id }) => id === payDownId));
  useEffect(() => {
    if (toPayDown) form.setValue(`cards.${cardKey(toPayDown)}.payingDown`, true, { shouldDirty: true });
  }, [form, toPayDown]);

  return useMemo(() => ({ ledger, form, ...own }), [ledger, form, own]);
}

/** The ledger as it would be after saving. It redraws on every choice. */
export function useLedgerAfter({ ledger, form, formId, ...draft }: FormulaDraft): LedgerOfDay {
  const switches = useSyncExternalStore(draft.switches.subscribe, draft.switches.get);
  const choices = useWatch({ control: form.control }) as FormulaChoices;
  return ledgerAfter(ledger, formulaChange(ledger, { choices, switches, formId }));
}

/** The switch of one account or bill. */
export function useInclusion(
  { switches }: FormulaDraft,
  { id, includedInSmartBalance }: Inclusion,
): { value: boolean; onChange: (value: boolean) => void } {
  return {
    value: useSyncExternalStore(switches.subscribe, () => switches.get()[id] ?? includedInSmartBalance),
    onChange(value) {
      const { [id]: _touched, ...others } = switches.get();
      switches.set(value === includedInSmartBalance ? others : { ...others, [id]: value });
    },
  };
}

/** Whether leaving would lose anything. Guarding redraws the navigators, which the preview should not wait for. */
function useUnsaved({ ledger, form, switches, formId }: FormulaDraft): boolean {
  const [unsaved, setUnsaved] = useState(false);
  useEffect(() => {
    const check = (): boolean => hasUnsaved(ledger, { choices: form.getValues(), switches: switches.get(), formId });
    const callback = (): void => startTransition(() => setUnsaved(check));
    const stops = [switches.subscribe(callback), form.subscribe({ formState: { values: true }, callback })];
    callback();
    return () => stops.forEach((stop) => stop());
  }, [ledger, form, switches, formId]);
  return unsaved;
}

/** Saves what changed in one request and leaves. Until then, leaving with changes asks first. */
export function useSaveFormula(draft: FormulaDraft): Submission {
  const { ledger, form, switches, formId } = draft;
  const leave = useLeaveGuard(useUnsaved(draft));
  const save = useServerAction(putSettings);
  const showToast = useShowToast();
  return useSubmit(form, async (choices) => {
    await save(formulaChange(ledger, { choices, switches: switches.get(), formId }));
    leave();
    showToast({ message: 'Formula saved' });
  });
}
