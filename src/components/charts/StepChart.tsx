import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import type { CashPath, CashStep } from '../../../core/balance/daysAhead';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { washOf } from '../../constants/palettes';
import { TEXT_VARIANTS } from '../../constants/typography';
import { usePalette } from '../../hooks/look/usePalette';
import { useRoom } from '../../hooks/look/useRoom';
import { Words, type WordsProps } from '../common/Words';
import { nearestDot, PLOT_HEIGHT, type StepLayout, stepLayout } from './stepLayout';

const DAY_WIDTH = 48;
const LARGEST_LABEL_SCALE = 1.4;
/** Of a caption's letters, on average. */
const LETTER_WIDTH = 7.2;
const DOT_CLEARANCE = 5;

interface StepChartProps {
  path: CashPath;
  /** What a screen reader says in its place. */
  label: string;
  touched: CashStep | undefined;
  onTouch: (step: CashStep | undefined) => void;
}

/** Cash stepping down at bills and up at pay. What is below zero is drawn in the neutral colour. */
export function StepChart({ path, label, touched, onTouch }: StepChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const scale = Math.min(useRoom().textScale, LARGEST_LABEL_SCALE);
  const labelHeight = TEXT_VARIANTS.caption.lineHeight * scale;
  const layout = stepLayout(path, { width, labelWidth: DAY_WIDTH * scale, labelHeight });
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    onTouch(nearestDot(layout.dots, nativeEvent.locationX, nativeEvent.locationY)?.step);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={touch}
      style={{ height: PLOT_HEIGHT + labelHeight }}
    >
      {width > 0 && (
        <View aria-hidden style={styles.untouchable}>
          <Plot {...{ layout, width, touched }} />
          <Labels {...{ path, layout, width, scale }} />
        </View>
      )}
    </View>
  );
}

interface PlotProps {
  layout: StepLayout;
  width: number;
  touched: CashStep | undefined;
}

function Plot({ layout: { above, below, zeroY, dots, low }, width, touched }: PlotProps): ReactElement {
  const { blue, card, green, secondary } = usePalette();
  const stroke = { fill: 'none', strokeWidth: 2, strokeLinejoin: 'round' } as const;
  const ring = dots.find(({ step }) => step === touched);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Path d={above.area} fill={washOf(blue)} />
      <Path d={below.area} fill={washOf(secondary)} />
      <Line x2={width} y1={zeroY} y2={zeroY} stroke={secondary} strokeDasharray="2 4" />
      <Path d={above.line} stroke={blue} {...stroke} />
      <Path d={below.line} stroke={secondary} {...stroke} />
      {ring && <Circle cx={ring.x} cy={ring.y} r={10} fill={blue} opacity={0.25} />}
      {dots.map(({ x, y, step }, index) => {
        const colour = step.kind === 'pay' ? green : step.leftCents < 0 ? secondary : blue;
        const filled = step.kind === 'pay' || (x === low.x && y === low.y);
        return <Circle key={index} cx={x} cy={y} r={3} fill={filled ? colour : card} stroke={colour} strokeWidth={2} />;
      })}
    </Svg>
  );
}

interface LabelsProps {
  path: CashPath;
  layout: StepLayout;
  width: number;
  scale: number;
}

function Labels({ path, layout: { dots, days, zeroY, low }, width, scale }: LabelsProps): ReactElement {
  const height = TEXT_VARIANTS.caption.lineHeight * scale;
  const centred = (text: string, x: number, top: number): { left: number; top: number; width: number } => {
    const needed = (text.length + 1) * LETTER_WIDTH * scale;
    return { left: Math.min(Math.max(x - needed / 2, 0), width - needed), top, width: needed };
  };
  const lowText = `Lowest ${formatCents(path.lowest?.leftCents ?? path.startCents)}`;
  // Nothing is drawn under the lowest step. Where the zero line would cross its label, that goes to the free top.
  const under = low.y + DOT_CLEARANCE;
  const lowBox = centred(lowText, low.x, low.y > zeroY || under + height <= zeroY ? under : 0);
  const isClear = (box: typeof lowBox): boolean =>
    Math.abs(box.top - lowBox.top) >= height ||
    box.left >= lowBox.left + lowBox.width ||
    box.left + box.width <= lowBox.left;
  const zeroBox = centred('$0', 0, zeroY - height);
  const payBoxes = dots
    .filter(({ step }) => step.kind === 'pay')
    .map(({ x, y }) => centred('Pay', x, y - DOT_CLEARANCE - height));
  return (
    <>
      {isClear(zeroBox) && <Label style={zeroBox}>$0</Label>}
      {payBoxes.filter(isClear).map((box) => (
        <Label key={box.left} tone="green" weight="medium" style={box}>
          Pay
        </Label>
      ))}
      <Label tone="text" weight="medium" style={lowBox}>
        {lowText}
      </Label>
      {days.map(({ day, left }) => (
        <Label
          key={day}
          align={day === path.from ? undefined : day === path.through ? 'right' : 'center'}
          style={{ left, top: PLOT_HEIGHT, width: DAY_WIDTH * scale }}
        >
          {day === path.from ? 'Today' : shortDay(day)}
        </Label>
      ))}
    </>
  );
}

function Label({ style, ...words }: WordsProps): ReactElement {
  return (
    <Words
      variant="caption"
      tone="secondary"
      align="center"
      maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
      {...words}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' }, label: { position: 'absolute' } });
