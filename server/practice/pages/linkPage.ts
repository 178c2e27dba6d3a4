import { countOf } from '../../../core/text';
import { PRACTICE_BANKS, type PracticeBank, practiceBank } from '../catalog';
import type { Visit } from '../visits';
import { html, type Markup } from './markup';
import { accountRow, disc, ending, page } from './parts';

const GO_BACK = 'You can close this page and go back to the app now.';

export function linkPage({ state, purpose, bank_id }: Visit): Markup {
  const bank = practiceBank(bank_id);
  const title = bank?.name ?? 'Link a bank';
  const repair = purpose === 'repair';
  switch (state) {
    case 'open':
      return page(title, repair ? signInForm() : connectForm(bank));
    case 'finished':
      return ending(title, disc('done', 'good'), repair ? 'You’re signed in again' : `${title} is connected`, GO_BACK);
    case 'cancelled':
      return ending(title, disc('back'), 'Nothing was changed', GO_BACK);
    case 'unavailable':
      return ending(
        title,
        disc('clock', 'wary'),
        `${title} isn’t answering`,
        `This practice bank never does, so you can see what an outage looks like. ${GO_BACK}`,
      );
  }
}

const buttons = (label: string): Markup =>
  html`<button name="action" value="connect">${label}</button>
    <button class="quiet" name="action" value="cancel">Cancel</button>`;

function signInForm(): Markup {
  return html`<form class="panel" method="post">
    <div>
      <h2>Your login needs a refresh</h2>
      <p class="soft">A real bank would ask for your password here. This one needs none.</p>
    </div>
    ${buttons('Sign in again')}
  </form>`;
}

function connectForm(bank: PracticeBank | undefined): Markup {
  const offer = bank
    ? html`<h2>Share these accounts</h2>
        <ul>
          ${bank.accounts.map((account) => accountRow(account))}
        </ul>`
    : html`<fieldset>
        <legend><h2>Choose a practice bank</h2></legend>
        ${PRACTICE_BANKS.map(bankChoice)}
      </fieldset>`;
  return html`<form method="post">
    <section class="panel">
      ${offer}
      <p class="soft">
        The accounts and their two years of history are invented. No password is needed, and only you can see them.
      </p>
    </section>
    ${buttons('Connect')}
  </form>`;
}

function bankChoice({ id, name, accounts, unavailable }: PracticeBank, index: number): Markup {
  const hint = unavailable ? 'Always unavailable' : countOf(accounts.length, 'account');
  return html`<label class="row choice">
    ${disc('other')}
    <span class="words"><b>${name}</b><span class="soft">${hint}</span></span>
    <input type="radio" name="bank" value="${id}" ${index === 0 && 'checked'} />
  </label>`;
}
