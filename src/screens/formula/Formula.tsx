import type { ReactElement } from 'react';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { StackPage } from '../../components/common/StackPage';
import { SaveBar } from '../../components/forms/SaveBar';
import { type FormulaDraft, useFormulaDraft, useSaveFormula } from '../../hooks/balance/useFormula';
import { type DatedLedger, useLedger } from '../../hooks/balance/useLedger';
import { FormulaPreview } from './FormulaPreview';
import { FormulaRules } from './FormulaRules';
import { AccountSwitches, BillSwitches } from './FormulaSwitches';

export function Formula(): ReactElement {
  const ledger = useLedger();
  if (ledger) return <FormulaForm ledger={ledger} />;
  return (
    <StackPage modal title="Formula">
      <AwaitingSnapshot />
    </StackPage>
  );
}

function FormulaForm({ ledger }: { ledger: DatedLedger }): ReactElement {
  const draft = useFormulaDraft(ledger);
  return (
    <StackPage modal pinned title="Formula" raised={<FormulaPreview draft={draft} />} footer={<Save draft={draft} />}>
      <AccountSwitches draft={draft} />
      <FormulaRules draft={draft} />
      <BillSwitches draft={draft} />
    </StackPage>
  );
}

function Save({ draft }: { draft: FormulaDraft }): ReactElement {
  return <SaveBar label="Save" {...useSaveFormula(draft)} />;
}
