import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useDeferredValue, useState, useSyncExternalStore } from 'react';
import { type Resolver, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { object, string } from 'yup';
import type { Inclusion } from '../../../core/balance/api';
import {
  choicesOf,
  type FormulaChange,
  formulaChange,
  type FormulaChoices,
  hasUnsaved,
  type Switches,
} from '../../../core/balance/formulaChoices';
import { paydayDate } from '../../../core/balance/schemas';
import { centsOrZero, type SchemaContext, typedAmount } from '../../../core/fields';
import { putSettings } from '../../services/api/settings';
import { createStore, type Store } from '../../utils/store';
import { useServerAction } from '../data/useServerAction';
import { useShowToast } from '../feedback/useShowToast';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { type Submission, useSubmit } from '../forms/useSubmit';
import type { DatedLedger } from './useLedger';

export interface FormulaDraft {
  ledger: DatedLedger;
  form: UseFormReturn<FormulaChoices>;
  /** Apart from the form, so that one of hundreds of switches can change without the others hearing of it. */
  switches: Store<Switches>;
}

// Only these two are typed; the other choices cannot be wrong.
const resolver = yupResolver(
  object({
    cushion: typedAmount(centsOrZero),
    payday: string().when('billWindow', {
      is: 'untilPayday',
      then: () => paydayDate.transform((day: string) => day || undefined),
    }),
  }),
) as unknown as Resolver<FormulaChoices, SchemaContext>;

/** The member's unsaved choices. Whoever holds the draft is not redrawn when they change. */
export function useFormulaDraft(ledger: DatedLedger): FormulaDraft {
  const context = { today: ledger.today };
  const form = useForm({ defaultValues: choicesOf(ledger.settings), resolver, context, mode: 'onTouched' });
  const [switches] = useState(() => createStore<Switches>({}));
  return { ledger, form, switches };
}

/** What Save would send now. It redraws on every choice. */
export function useFormulaChange(draft: FormulaDraft): FormulaChange {
  const switches = useSyncExternalStore(draft.switches.subscribe, draft.switches.get);
  return formulaChange(draft.ledger, useWatch({ control: draft.form.control }) as FormulaChoices, switches);
}

/** The switch of one account or bill. */
export function useInclusion(
  { switches }: FormulaDraft,
  { id, includedInSmartBalance }: Inclusion,
): { value: boolean; onChange: (value: boolean) => void } {
  return {
    value: useSyncExternalStore(switches.subscribe, () => switches.get()[id] ?? includedInSmartBalance),
    onChange: (value) => switches.set({ ...switches.get(), [id]: value }),
  };
}

/** Whether leaving would lose anything. It redraws only when that changes. */
function useUnsaved({ ledger, form, switches }: FormulaDraft): boolean {
  const subscribe = useCallback(
    (callback: () => void) => {
      const stops = [switches.subscribe(callback), form.subscribe({ formState: { values: true }, callback })];
      return () => stops.forEach((stop) => stop());
    },
    [form, switches],
  );
  return useSyncExternalStore(subscribe, () => hasUnsaved(ledger, form.getValues(), switches.get()));
}

/** Saves everything in one request and leaves. Until then, leaving with changes asks first. */
export function useSaveFormula(draft: FormulaDraft): Submission {
  const { ledger, form, switches } = draft;
  // Turning the guard on redraws the navigators, which the preview should not wait for.
  const leave = useLeaveGuard(useDeferredValue(useUnsaved(draft)));
  const save = useServerAction(putSettings);
  const showToast = useShowToast();

  return useSubmit(form, async (choices) => {
    await save(formulaChange(ledger, choices, switches.get()));
    leave();
    showToast({ message: 'Formula saved' });
  });
}
