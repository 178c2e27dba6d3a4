// What real banks do to accounts and logins now and then, for anyone to try.
import type { PracticeLogin } from '../logins';
import { accountField, type Shown, textField } from './fields';
import { html, type Markup } from './markup';

export function connectionNotice({ lost, expired }: PracticeLogin): Markup | false {
  const words = lost
    ? 'The connection is lost, so the app hears nothing new. Go back to the app and link it again.'
    : 'The login has expired, so the app hears nothing new. Go back to the app and reconnect.';
  return Boolean(lost || expired) && html`<p class="panel notice" role="status">${words}</p>`;
}

function upsetForm(id: string, title: string, words: string, controls: Markup): Markup {
  return html`<section class="panel">
    <form method="post" aria-labelledby="${id}">
      <div>
        <h2 id="${id}">${title}</h2>
        <p class="soft">${words}</p>
      </div>
      ${controls}
    </form>
  </section>`;
}

const button = (action: string, label: string): Markup =>
  html`<button class="quiet" name="action" value="${action}">${label}</button>`;

export function upsetForms({ bank, lost, expired }: PracticeLogin, renaming: Shown): Markup {
  const card = bank.accounts.find(({ type }) => type === 'creditCard');
  const rename = upsetForm(
    'rename',
    'Rename an account',
    'The bank gives it a new id too. The app should still count it once.',
    html`${accountField('rename', bank, renaming)} ${textField('rename', 'name', 'New name', renaming)}
    ${button('rename', 'Rename it')}`,
  );
  const replace =
    card &&
    upsetForm(
      'replace',
      card.name,
      'A new card has new digits and no history. Your bills and notes should follow it.',
      html`<input type="hidden" name="name" value="${card.mask}" />${button('replaceCard', 'Replace the card')}`,
    );
  const login = upsetForm(
    'login',
    'Login',
    'Real banks ask you to sign in again now and then, and a connection can be lost for good.',
    html`${!expired && button('expire', 'Expire the login')} ${button('lose', 'Lose the connection')}`,
  );
  return html`${rename} ${replace} ${!lost && login}`;
}
