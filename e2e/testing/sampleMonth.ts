import { randomUUID } from 'node:crypto';
import type { StandIn } from '../../server/testing/standIn';
import { addBill } from './balance';

/** A member in the middle of an ordinary month: bills paid and due, items to review and two people who owe. */
export async function sampleMonth(world: StandIn) {
  const { me, pine } = await world.linkedMember({
    accounts: {
      checking: { name: 'Everyday Checking', type: 'checking', balanceCents: 3196_70, mask: '4821' },
      card: { name: 'Maple Card', type: 'creditCard', balanceCents: 605_60, mask: '7730' },
      savings: { name: 'Rainy Day', type: 'savings', balanceCents: 5200_00, mask: '4822' },
    },
    history(bank) {
      const past = (account: string, cents: number, merchant: string, day: number) =>
        bank.add(account, cents, merchant, { past: true, date: `2027-03-0${day}` });
      past('checking', -800_00, 'Cedar Rent', 1);
      past('card', -240_00, 'Harbor Inn', 2);
      past('card', -2_90, 'Metro Loop', 8);
      past('checking', -96_40, 'Glow Electric', 9);
      past('checking', 1900_00, 'Alder Payroll', 9);
      past('card', -60_00, 'Lantern Noodles', 9);
    },
  });
  pine.add('checking', 30_00, 'Transfer from Sam');
  pine.add('card', -6_75, 'Juniper Cafe');
  pine.add('checking', -42_10, 'Corner Grocer', { pending: true });
  await world.sync(pine);

  await addBill(me, 'Rent', 800_00, 1);
  await addBill(me, 'Glow Electric', 90_00, 14);
  await addBill(me, 'Phone', 45_00, 20);
  await addBill(me, 'Student Loan', 210_00, 26);

  const idOf = async (merchant: string) => (await me.call('GET', `/transactions?q=${merchant}`)).items[0].id;
  const [hotel, dinner] = [await idOf('Harbor'), await idOf('Lantern')];
  const stay = await me.call('POST', `/transactions/${hotel}/reminder`, { dueDate: '2027-03-12', fromWhom: 'Priya' });
  await me.call('PUT', `/reminders/${stay.id}/repayments/${randomUUID()}`, { amountCents: 100_00 });
  await me.call('POST', `/transactions/${dinner}/reminder`, {
    dueDate: '2027-03-17',
    amountCents: 30_00,
    fromWhom: 'Sam',
  });
  await me.call('PATCH', `/transactions/${dinner}`, { note: 'Dinner with Sam. We’re splitting it.' });
  return { me, pine, dinner };
}
