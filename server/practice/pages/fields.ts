import type { Problems, Typed } from '../actions';
import type { PracticeBank } from '../catalog';
import { html, type Markup } from './markup';

/** A form as it is shown: with its suggestions or, after a refusal, with what was typed. */
export interface Shown {
  typed: Partial<Typed>;
  problems: Problems;
}

/** The first field at fault takes the focus, which also scrolls to it. */
function field(
  form: string,
  name: keyof Problems,
  label: string,
  { problems }: Shown,
  control: (attributes: Markup) => Markup,
): Markup {
  const id = `${form}-${name}`;
  const problem = problems[name];
  const atFault = problem && html`aria-invalid="true" aria-describedby="${id}-problem" autofocus`;
  return html`<div class="field ${name === 'name' && 'wide'}">
    <label for="${id}">${label}</label>
    ${control(html`id="${id}" name="${name}" ${atFault}`)}
    ${problem && html`<p class="problem" id="${id}-problem" role="alert">${problem}</p>`}
  </div>`;
}

export function textField(form: string, name: 'name' | 'amount', label: string, shown: Shown): Markup {
  const keypad = name === 'amount' ? 'decimal' : 'text';
  return field(
    form,
    name,
    label,
    shown,
    (attributes) =>
      html`<input type="text" ${attributes} value="${shown.typed[name]}" inputmode="${keypad}" autocomplete="off" />`,
  );
}

export function accountField(form: string, bank: PracticeBank, shown: Shown): Markup {
  const options = bank.accounts.map(
    ({ key, name }) => html`<option value="${key}" ${key === shown.typed.account && 'selected'}>${name}</option>`,
  );
  return field(
    form,
    'account',
    'Account',
    shown,
    (attributes) =>
      html`<select ${attributes}>
        ${options}
      </select>`,
  );
}
