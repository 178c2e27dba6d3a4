import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { isWeekly } from '../../../core/bills/schedule';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { groupDigits } from '../../../core/text';
import { Words } from '../../components/common/Words';
import { usePalette } from '../../hooks/look/usePalette';
import { useRoom } from '../../hooks/look/useRoom';

const TALLEST_BAR = 84;
const SHORTEST_BAR = 6;
const WIDEST_BAR = 32;
const SMALL_BILL_CENTS = 40_00;
const MOST_BARS = 7;
const LETTER_WIDTH = 7.2;
const LARGEST_LABEL_SCALE = 1.3;
const CAPTION = {
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: LARGEST_LABEL_SCALE,
} as const;

interface Bar {
  entry: CalendarEntry;
  cents: number;
  look: 'paid' | 'leading' | 'next';
}

/** In whole dollars, unless the bill is so small that its cents tell one payment from another. */
const priceLabel = ({ cents, entry }: Bar): string =>
  entry.bill.amountCents < SMALL_BILL_CENTS ? formatCents(cents) : `$${groupDigits(Math.round(cents / 100))}`;

function dateLabel({ bill: { schedule }, dueDate }: CalendarEntry): string {
  if (schedule.every === 'year') return dueDate.slice(0, 4);
  return isWeekly(schedule.every) ? shortDay(dueDate) : shortDay(dueDate).slice(0, 3);
}

/** The latest payments as bars, with the one that sets the amount picked out and the next one outlined. */
export function PaymentChart({
  settled,
  next,
}: {
  settled: CalendarEntry[];
  next: CalendarEntry | null;
}): ReactElement | null {
  const [width, setWidth] = useState(0);
  const scale = Math.min(useRoom().textScale, LARGEST_LABEL_SCALE);
  const paid = settled.filter(({ paidCents }) => paidCents > 0).slice(1 - MOST_BARS);
  if (paid.length < 2) return null;

  const leading = paid
    .slice(-3)
    .filter(({ paidCents, bill }) => paidCents === bill.amountCents)
    .at(-1);
  const bars = paid.map((entry): Bar => ({
    entry,
    cents: entry.paidCents,
    look: entry === leading ? 'leading' : 'paid',
  }));
  if (next) bars.push({ entry: next, cents: next.bill.amountCents, look: 'next' });
  const letters = Math.max(...bars.flatMap((bar) => [dateLabel(bar.entry).length, priceLabel(bar).length]));
  const shown = bars.slice(-Math.max(Math.floor(width / ((letters * LETTER_WIDTH + 4) * scale)), 1));
  const highest = Math.max(...shown.map(({ cents }) => cents));
  const inWords = paid.map(({ dueDate, paidCents }) => `${shortDay(dueDate)}, ${formatCents(paidCents)}`).join('; ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Past payments: ${inWords}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={styles.bars}>
        {shown.map((bar) => (
          <Column
            key={bar.entry.dueDate}
            bar={bar}
            height={Math.max((bar.cents / highest) * TALLEST_BAR, SHORTEST_BAR)}
          />
        ))}
      </View>
    </View>
  );
}

function Column({ bar, height }: { bar: Bar; height: number }): ReactElement {
  const { entry, look } = bar;
  const { blue } = usePalette();
  const paint = {
    paid: { fill: blue, fillOpacity: 0.35 },
    leading: { fill: blue },
    next: { fill: 'none', stroke: blue, strokeWidth: 1.5, strokeDasharray: '4 3' },
  }[look];
  return (
    <View style={styles.column}>
      <Words {...CAPTION} tone={look === 'leading' ? 'text' : 'secondary'}>
        {look === 'next' ? ' ' : priceLabel(bar)}
      </Words>
      <Svg width={WIDEST_BAR} height={height}>
        <Rect x={1} y={1} width={WIDEST_BAR - 2} height={height - 2} rx={6} {...paint} />
      </Svg>
      <Words {...CAPTION} tone="secondary">
        {dateLabel(entry)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
});
