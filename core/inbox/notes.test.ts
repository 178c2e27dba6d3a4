import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/seeded';
import { editedNote } from './notes';

test('an edit replaces what its writer saw, and keeps what another device wrote', () => {
  assert.equal(editedNote('Dinner', 'Lunch ', ['Dinner']), 'Lunch ');
  assert.equal(editedNote('Dinner\n\nwith Sam', ' ', ['Dinner\n\nwith Sam']), null);
  assert.equal(editedNote('Dinner with Sam', 'Dinner, split', ['Dinner']), 'Dinner with Sam\nDinner, split');
  assert.equal(editedNote('Dinner\nSam paid', 'Dinner\nJo owes', ['Dinner']), 'Sam paid\nDinner\nJo owes');
  assert.equal(editedNote('Sam paid', null, ['Dinner']), 'Sam paid');
  assert.equal(editedNote('Sam paid', 'Jo owes'), 'Jo owes');
});

test('typing on after a merge keeps the other text once', () => {
  const merged = editedNote('Sam paid', 'Jo', ['']);
  assert.equal(editedNote(merged, 'Jo owes', ['Jo']), 'Sam paid\nJo owes');
});

test('sending an edit twice changes nothing, and no unseen line is lost', () => {
  const text = fc.array(fc.constantFrom('a', 'ab', 'b', ' c ', ''), { maxLength: 4 }).map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(text, text, text, (seen, theirs, mine) => {
      const once = editedNote(theirs, mine, [seen]);
      assert.equal(editedNote(once, mine, [seen]), once);
      for (const line of theirs.split('\n'))
        assert.ok(seen.split('\n').includes(line) || (once ?? '').includes(line.trim()));
    }),
    SEEDED,
  );
});
