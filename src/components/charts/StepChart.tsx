import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import type { CashPath } from '../../../core/balance/daysAhead';
import { nearDay, shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { washOf } from '../../constants/palettes';
import { SPACE } from '../../constants/tokens';
import { TEXT_VARIANTS } from '../../constants/typography';
import { usePalette } from '../../hooks/look/usePalette';
import { useRoom } from '../../hooks/look/useRoom';
import { Words } from '../common/Words';
import { PLOT_HEIGHT, stepLayout } from './stepLayout';

const LABEL_WIDTH = 46;
const LARGEST_LABEL_SCALE = 1.4;
const TICK = 4;

/** Cash stepping down at each bill. */
export function StepChart({ path }: { path: CashPath }): ReactElement {
  const [width, setWidth] = useState(0);
  const scale = Math.min(useRoom().textScale, LARGEST_LABEL_SCALE);
  return (
    <View
      accessible
      role="img"
      aria-label={inWords(path)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: PLOT_HEIGHT + TICK + TEXT_VARIANTS.caption.lineHeight * scale }}
    >
      {width > 0 && <Plot path={path} width={width} labelWidth={LABEL_WIDTH * scale} />}
    </View>
  );
}

function inWords({ from, through, startCents, steps, endCents }: CashPath): string {
  const drops = steps.map(
    ({ day, billNames, leftCents }) =>
      `${nearDay(day, from)}, after ${billNames.join(', ')}: ${formatCents(leftCents)}.`,
  );
  return [`From ${formatCents(startCents)} now to ${formatCents(endCents)} on ${shortDay(through)}.`, ...drops].join(
    ' ',
  );
}

function Plot({ path, width, labelWidth }: { path: CashPath; width: number; labelWidth: number }): ReactElement {
  const { blue, card, border, secondary } = usePalette();
  const { line, area, dots, end, zeroY, ticks } = stepLayout(path, width, labelWidth);
  const caption = { variant: 'caption', tone: 'secondary', maxFontSizeMultiplier: LARGEST_LABEL_SCALE } as const;
  return (
    <View aria-hidden>
      <Svg width={width} height={PLOT_HEIGHT + TICK}>
        <Path d={area} fill={washOf(blue)} />
        <Line x2={width} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={border} />
        {zeroY !== null && <Line x2={width} y1={zeroY} y2={zeroY} stroke={secondary} strokeDasharray="2 4" />}
        {ticks.map(({ day, x }) => (
          <Line key={day} x1={x} x2={x} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT + TICK} stroke={secondary} />
        ))}
        <Path d={line} fill="none" stroke={blue} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round" />
        {dots.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={card} stroke={blue} strokeWidth={2} />
        ))}
        <Circle cx={end.x} cy={end.y} r={4.5} fill={blue} />
      </Svg>
      {zeroY !== null && (
        <Words
          {...caption}
          style={[styles.zero, { top: zeroY > PLOT_HEIGHT / 2 ? zeroY - TEXT_VARIANTS.caption.lineHeight : zeroY }]}
        >
          $0
        </Words>
      )}
      {ticks.map(({ day, labelLeft }) => (
        <Words
          key={day}
          {...caption}
          align={day === path.through ? 'right' : 'center'}
          style={[styles.day, { left: labelLeft, width: labelWidth }]}
        >
          {day === path.from ? 'Today' : shortDay(day)}
        </Words>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  zero: { position: 'absolute', left: SPACE.sm },
  day: { position: 'absolute', top: PLOT_HEIGHT + TICK },
});
