// Where a household's movements are written down, in the words that its bank would use.
import { type Day, shiftDay, weekdayNumber } from '../../days';
import type { MovementCategory } from '../../movements/api';
import type { Dice } from './dice';
import type { HouseholdOptions, TrueMovement } from './types';

const FIRST_WORDS = `Alder Aspen Bayside Beacon Birch Bluebird Bramble Canyon Cedar Clover Copper Coral Cypress Dune
  Elmhurst Ember Fable Fern Finch Garnet Granite Harbor Hazel Heron Hollow Indigo Ivy Juniper Kestrel Lantern Larch
  Laurel Linden Lotus Marigold Meadow Mesa Nimbus Northgate Oakwood Olive Orchard Osprey Pebble Poplar Prairie Quarry
  Quill Raven Ridge Rowan Saffron Sage Sequoia Slate Sparrow Summit Tamarack Thistle Tidal Umber Vale Willow Wren
  Yarrow Zephyr`.split(/\s+/);
const TOWNS = ['AUSTIN TX', 'SAN JOSE CA', 'DAYTON OH', 'NEW YORK NY', 'TACOMA WA'];
const HOLIDAYS = new Set(['01-01', '06-19', '07-04', '11-11', '12-25']);

/** The nearest day on which banks are open, going forward (1) or back (-1). */
export function bankingDay(day: Day, step: 1 | -1): Day {
  const closed = weekdayNumber(day) % 6 === 0 || HOLIDAYS.has(day.slice(5));
  return closed ? bankingDay(shiftDay(day, step), step) : day;
}

export interface Party {
  name: string;
  category: MovementCategory;
  /** The bank's text for one movement. */
  text(date: Day): string;
}

type Entry = Omit<TrueMovement, 'id' | 'merchant' | 'bankText' | 'category'>;

export class Diary {
  readonly movements: TrueMovement[] = [];
  readonly firstDay: Day;
  private readonly names = new Set<string>();

  constructor(
    readonly dice: Dice,
    readonly options: HouseholdOptions,
  ) {
    this.firstDay = shiftDay(options.lastDay, 1 - options.days);
  }

  /** Every `step()` days, from around the first day to the last. */
  *days(step: () => number): Iterable<Day> {
    let day = shiftDay(this.firstDay, this.dice.whole(0, Math.max(0, step() - 1)));
    for (; day <= this.options.lastDay; day = shiftDay(day, step())) yield day;
  }

  /** A business that no other in this household is named as, though many share its first word. */
  business(trades: readonly string[], category: MovementCategory, paidBy: 'card' | 'ach'): Party {
    const { dice } = this;
    let name = `${dice.pick(FIRST_WORDS)} ${dice.pick(trades)}`;
    while (this.names.has(name)) name = `${dice.pick(FIRST_WORDS)} ${name}`;
    this.names.add(name);
    const [town, store] = [dice.pick(TOWNS), dice.digits(4)];
    const forms: ((upper: string, date: Day) => string)[] =
      paidBy === 'card'
        ? [
            (upper) => `${upper} #${store}`,
            (upper) => `${upper} ${town}`,
            (upper) => `SQ *${upper}`,
            (upper) => `${upper.replaceAll(' ', '')}.COM*${dice.digits(2)}K${dice.digits(3)}`,
            (upper, date) => `CHECKCARD ${date.slice(5).replace('-', '')} ${upper} ${town} ${dice.digits(12)}`,
            (upper, date) => `PURCHASE AUTHORIZED ON ${date.slice(5).replace('-', '/')} ${upper} S${dice.digits(9)}`,
          ]
        : [
            (upper, date) => `${upper} ACH ${date.slice(5).replace('-', '')} REF ${dice.digits(5)}`,
            (upper) => `${upper} DES:PAYMENT ID:${dice.digits(7)} INDN:A RIVERA`,
            (upper) => `ACH DEBIT ${upper} PPD ID: ${store}`,
            (upper) => `${upper} WEB PMT ${dice.digits(6)}`,
          ];
    const usual = dice.pick(forms);
    const text = (date: Day): string => {
      const shown = dice.chance(0.2) ? name.slice(0, dice.whole(13, 18)) : name;
      return (dice.chance(0.1) ? dice.pick(forms) : usual)(dice.chance(0.1) ? shown : shown.toUpperCase(), date);
    };
    return { name, category, text };
  }

  /** Nothing is written outside the household's days. */
  write({ name, category, text }: Party, entry: Entry): TrueMovement | null {
    const { lastDay, rawText, categories } = this.options;
    if (entry.date < this.firstDay || entry.date > lastDay) return null;
    const bankText = text(entry.date);
    const movement: TrueMovement = {
      ...entry,
      id: `m${this.movements.length + 1}`,
      merchant: rawText || name === '' ? bankText : name,
      ...(!rawText && name !== '' && name !== bankText && { bankText }),
      ...(categories && { category }),
    };
    this.movements.push(movement);
    return movement;
  }
}

/** A party that the provider has no cleaner name for. */
export const asWritten = (category: MovementCategory, text: Party['text']): Party => ({ name: '', category, text });

export function pairSides(one: TrueMovement | null, other: TrueMovement | null): void {
  if (!one || !other) return;
  one.otherSideId = other.id;
  other.otherSideId = one.id;
}
