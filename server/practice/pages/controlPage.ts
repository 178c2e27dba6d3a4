import { randomUUID } from 'node:crypto';
import { formatCents } from '../../../core/money';
import type { PracticeEntryRow } from '../../db/tables/ledger';
import type { Typed } from '../actions';
import type { PracticeAccount, PracticeBank } from '../catalog';
import type { Funds, PracticeLogin } from '../logins';
import { accountField, type Shown, textField } from './fields';
import { html, type Markup } from './markup';
import { accountRow, disc, page } from './parts';
import { connectionNotice, upsetForms } from './upsets';

export interface ControlView {
  login: PracticeLogin;
  funds: Funds[];
  holds: PracticeEntryRow[];
  /** What the last form did. */
  done?: PracticeEntryRow;
  reissued?: PracticeAccount;
  refused?: Shown;
}

export function controlPage({ login, funds, holds, done, reissued, refused }: ControlView): Markup {
  const { bank } = login;
  const shown = (actions: string[], suggested: Partial<Typed>): Shown =>
    refused && actions.includes(refused.typed.action ?? '') && (refused.typed.hold ?? '') === (suggested.hold ?? '')
      ? refused
      : { typed: suggested, problems: {} };
  const spending = shown(['spend', 'hold'], { name: 'Corner Grocer', amount: '42.10' });
  const receiving = shown(['receive'], { name: 'Alder Payroll', amount: '1,900.00' });
  const owing = funds.find(({ type, currentCents }) => bank.cardPaidFrom && type === 'creditCard' && currentCents > 0);
  const paying = owing && payCardForm(owing, shown(['payCard'], { amount: formatCents(owing.currentCents) }));
  const holdForms = holds.map((hold) => holdForm(bank, hold, shown(['post'], { hold: hold.id })));
  const outcome = done ? report(bank, done) : reissued && `This account is now ${reissued.name} ··${reissued.mask}.`;

  return page(
    bank.name,
    html`
      ${connectionNotice(login)}
      ${outcome && html`<p class="panel row" role="status">${disc('done', 'good')}<span class="words">${outcome}</span></p>`}
      <section class="panel" aria-label="Balances">
        <ul>
          ${funds.map(balanceRow)}
        </ul>
      </section>
      <section class="panel">
        <form method="post" aria-labelledby="spend">
          <h2 id="spend">Spend money</h2>
          ${movementFields('spend', bank, 'Merchant', spending)}
          <div class="pair">
            <button name="action" value="spend">Spend</button>
            <button class="quiet" name="action" value="hold">Make it pending</button>
          </div>
        </form>
      </section>
      ${
        holds.length > 0 &&
        html`<section class="panel">
          <h2>Pending charges</h2>
          ${holdForms}
        </section>`
      }
      <section class="panel">
        <form method="post" aria-labelledby="receive">
          <h2 id="receive">Get paid or receive money</h2>
          ${movementFields('receive', bank, 'From', receiving)}
          <button name="action" value="receive">Receive</button>
        </form>
      </section>
      ${paying} ${upsetForms(login, shown(['rename'], { name: 'Bills Account' }))}
      <p class="soft centred">Go back to the app whenever you like. Each change reaches it right away.</p>
    `,
  );
}

const accountName = ({ accounts }: PracticeBank, { account_key }: PracticeEntryRow): string =>
  accounts.find(({ key }) => key === account_key)?.name ?? '';

function report(bank: PracticeBank, entry: PracticeEntryRow): string {
  const { merchant, status } = entry;
  const amount = formatCents(Math.abs(entry.amount_cents));
  if (status === 'removed') return `The ${amount} charge at ${merchant} is no longer pending.`;
  if (status === 'pending') return `${amount} is pending at ${merchant}.`;
  if (entry.hold_id) return `${merchant} posted for ${amount}.`;
  const account = accountName(bank, entry);
  if (entry.card_payment) return `You paid ${amount} towards your card from ${account}.`;
  return entry.amount_cents < 0
    ? `You spent ${amount} at ${merchant} from ${account}.`
    : `${merchant} sent ${amount} to ${account}.`;
}

function balanceRow(funds: Funds): Markup {
  const { type, currentCents, heldCents } = funds;
  const isCard = type === 'creditCard';
  const amount = formatCents(isCard ? currentCents + heldCents : currentCents - heldCents);
  return accountRow(
    funds,
    html`<span class="amount">${amount}${isCard && html`<span class="soft">owed</span>`}</span>`,
  );
}

function movementFields(form: string, bank: PracticeBank, nameLabel: string, shown: Shown): Markup {
  return html`<input type="hidden" name="once" value="${randomUUID()}" />
    ${accountField(form, bank, shown)}
    <div class="pair">${textField(form, 'name', nameLabel, shown)} ${textField(form, 'amount', 'Amount', shown)}</div>`;
}

function payCardForm(card: Funds, shown: Shown): Markup {
  return html`<section class="panel">
    <form method="post" aria-labelledby="pay">
      <h2 id="pay">Pay ${card.name}</h2>
      <input type="hidden" name="once" value="${randomUUID()}" />
      ${textField('pay', 'amount', 'Payment', shown)}
      <button name="action" value="payCard">Pay the card</button>
    </form>
  </section>`;
}

function holdForm(bank: PracticeBank, hold: PracticeEntryRow, shown: Shown): Markup {
  return html`<form method="post" aria-label="Pending charge at ${hold.merchant}">
    <input type="hidden" name="hold" value="${hold.id}" />
    <p class="row">
      ${disc('clock')}
      <span class="words"><b>${hold.merchant}</b><span class="soft">${accountName(bank, hold)}</span></span>
      <span class="amount">${formatCents(hold.amount_cents)}</span>
    </p>
    ${textField(hold.id, 'amount', 'Tip, if any', shown)}
    <div class="pair">
      <button name="action" value="post">Post it</button>
      <button class="quiet" name="action" value="release">Release it</button>
    </div>
  </form>`;
}
