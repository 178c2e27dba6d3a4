import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Schema } from 'yup';
import { billSchema } from './bills/schemas';
import { positiveCents, typedAmount } from './fields';
import { normalEmail, signUpSchema } from './members/schemas';
import { reminderChangeSchema } from './reminders/schemas';

const problem = (schema: Schema, value: unknown, context = {}) =>
  schema.validate(value, { context }).then(
    () => null,
    (error) => error.message,
  );

test('a form’s amount meets the same rule as the route’s cents', async () => {
  const required = typedAmount(billSchema.fields.amountCents as typeof positiveCents);
  const problems = await Promise.all(['12,50', '', '0', '1 0'].map((text) => problem(required, text)));
  assert.deepEqual(problems, [null, 'Enter an amount.', 'Enter an amount above $0.00.', 'Enter an amount like 12.50.']);
  assert.equal(await problem(typedAmount(positiveCents), ' '), null);
  assert.equal(await problem(typedAmount(positiveCents).nullable(), null), null);
});

test('a reminder’s date is today or later, unless it is the date that it has', async () => {
  const context = { today: '2027-03-10', currentDueDate: '2027-02-20' };
  const problems = await Promise.all(
    ['2027-03-10', '2027-02-20', '2027-03-09'].map((dueDate) => problem(reminderChangeSchema, { dueDate }, context)),
  );
  assert.deepEqual(problems, [null, null, 'Choose today or a later day.']);
});

test('an email may come with spaces and capitals, and a password is counted in characters', async () => {
  assert.equal(await problem(signUpSchema, { email: ' Robin@Example.com ', password: '🌱'.repeat(200) }), null);
  assert.equal(
    await problem(signUpSchema, { email: 'robin@example.com', password: '🌱'.repeat(9) }),
    'Use at least 10 characters.',
  );
  assert.equal(normalEmail(' Robin@Example.com '), 'robin@example.com');
});
