import { type ReactElement, type ReactNode, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { openCards } from '../../../core/balance/formulaChoices';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { StackPage } from '../../components/common/StackPage';
import { SaveBar } from '../../components/forms/SaveBar';
import { type FormulaDraft, useFormulaDraft, useSaveFormula } from '../../hooks/balance/useFormula';
import { type DatedLedger, useLedger } from '../../hooks/balance/useLedger';
import type { FormulaRoutes } from '../../navigation/pages/formula';
import type { RootPageProps } from '../../navigation/types';
import { CardPlans } from './CardPlans';
import { FormulaPreview } from './FormulaPreview';
import { FormulaRules } from './FormulaRules';
import { AccountSwitches, BillSwitches } from './FormulaSwitches';
import { PayFields } from './PayFields';

type Opening = NonNullable<FormulaRoutes['Formula']>;
type Part = NonNullable<Opening['part']>;

export function Formula({ route }: RootPageProps<'Formula'>): ReactElement {
  const ledger = useLedger();
  if (ledger) return <FormulaForm ledger={ledger} {...route.params} />;
  return (
    <StackPage modal title="Formula">
      <AwaitingSnapshot />
    </StackPage>
  );
}

function FormulaForm({ ledger, part, payDown }: { ledger: DatedLedger } & Opening): ReactElement {
  const draft = useFormulaDraft(ledger, payDown);
  const cards = openCards(ledger);
  const scroll = useRef<ScrollView>(null);
  const tops = useRef<Partial<Record<Part, number>>>({});
  const show = (name: Part): void => scroll.current?.scrollTo({ y: tops.current[name], animated: false });

  function place(name: Part, top: number): void {
    const first = tops.current[name] === undefined;
    tops.current[name] = top;
    if (first && name === part) show(name);
  }

  return (
    <StackPage
      modal
      pinned
      title="Formula"
      scrollRef={scroll}
      raised={<FormulaPreview draft={draft} />}
      footer={<Save draft={draft} onPaydayMissing={() => show('pay')} />}
    >
      <AccountSwitches draft={draft} />
      <FormulaRules draft={draft} />
      <Placed onPlace={(top) => place('pay', top)}>
        <PayFields draft={draft} />
      </Placed>
      {cards.length > 0 && (
        <Placed onPlace={(top) => place('cards', top)}>
          <CardPlans draft={draft} cards={cards} />
        </Placed>
      )}
      <BillSwitches draft={draft} />
    </StackPage>
  );
}

function Placed({ onPlace, children }: { onPlace: (top: number) => void; children: ReactNode }): ReactElement {
  return <View onLayout={({ nativeEvent }) => onPlace(nativeEvent.layout.y)}>{children}</View>;
}

/** A text field that is wrong takes the focus. A date has none to take, so it is scrolled to. */
function Save({ draft, onPaydayMissing }: { draft: FormulaDraft; onPaydayMissing: () => void }): ReactElement {
  const { submit, ...submission } = useSaveFormula(draft);

  async function save(): Promise<void> {
    await submit();
    if (draft.form.getFieldState('payday').invalid) onPaydayMissing();
  }

  return <SaveBar label="Save" submit={save} {...submission} />;
}
