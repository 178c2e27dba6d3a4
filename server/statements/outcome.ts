import { ACCOUNT_TYPE_NAMES } from '../../core/accounts/counting';
import { sumCents } from '../../core/money';
import type { ImportOutcome, WantedBalance } from '../../core/statements/api';
import type { Reading } from './destination';
import type { KeptBalance } from './keptBalance';

const NEWEST_SHOWN = 3;

const WANTED: Record<WantedBalance['reason'], string> = {
  none: 'This file has no balance in it, so we’ll ask you for it next.',
  sameDay: 'It has a transaction on the day that you typed the balance, so we’ll ask you for the balance again.',
  gap: 'No file covers some days since the last balance, so we’ll ask you for the balance again.',
};

/** `isNew` says, for each of the file's rows, whether the account did not have it. */
export function outcomeOf(reading: Reading, isNew: readonly boolean[], { latest, wanted }: KeptBalance): ImportOutcome {
  const { statement, destination, asker } = reading;
  const { rows } = statement;
  const added = rows.filter((_, index) => isNew[index]);
  const cents = latest ? latest.currentCents - latest.heldCents : 0;
  return {
    added: added.length,
    repeated: rows.length - added.length,
    from: rows[0]?.date ?? '',
    through: rows.at(-1)?.date ?? '',
    inCents: sumCents(added, ({ amountCents }) => Math.max(0, amountCents)),
    outCents: sumCents(added, ({ amountCents }) => Math.max(0, -amountCents)),
    balance: latest && { cents: destination.type === 'creditCard' ? 0 - cents : cents, date: latest.date },
    wantedBalance: wanted,
    newest: (added.length ? added : rows).slice(-NEWEST_SHOWN).reverse(),
    account: destination,
    cautions: [...cautionsOf(reading), ...(wanted ? [WANTED[wanted]] : [])],
    settled: asker.settled,
  };
}

function cautionsOf({ statement: { mask, type, rows }, account, destination }: Reading): string[] {
  const cautions: string[] = [];
  if (mask && account?.mask && mask !== account.mask) {
    cautions.push(`This file is for an account ending in ${mask}, and ${account.name} ends in ${account.mask}.`);
  }
  if ((type === 'creditCard') !== (destination.type === 'creditCard')) {
    cautions.push(
      `The file calls this account “${ACCOUNT_TYPE_NAMES[type]}”, and here it is “${ACCOUNT_TYPE_NAMES[destination.type]}”.`,
    );
  }
  if (rows.some(({ merchant }) => merchant.includes('\ufffd'))) {
    cautions.push(
      'The file isn’t saved as UTF-8, so an accented letter shows as �. Dates and amounts aren’t affected.',
    );
  }
  return cautions;
}
