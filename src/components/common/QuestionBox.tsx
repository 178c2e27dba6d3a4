import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';
import { ActionButton, type Offer } from './ActionButton';
import { Words } from './Words';

interface QuestionBoxProps {
  question: string;
  detail: string;
  yesLabel: string;
  noLabel?: string;
  onYes: () => unknown;
  onNo: () => unknown;
  /** A third, quieter answer. */
  other?: Offer;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function QuestionBox({
  question,
  detail,
  yesLabel,
  noLabel = 'No',
  onYes,
  onNo,
  other,
  disabled,
  style,
}: QuestionBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={question} style={[styles.box, style]}>
      <Words variant="small" weight="semibold">
        {question}
      </Words>
      <Words variant="small">{detail}</Words>
      <View style={styles.answers}>
        <ActionButton compact label={yesLabel} onPress={onYes} disabled={disabled} style={styles.answer} />
        <ActionButton
          compact
          variant="secondary"
          label={noLabel}
          onPress={onNo}
          disabled={disabled}
          style={styles.answer}
        />
      </View>
      {other && <ActionButton compact variant="quiet" disabled={disabled} {...other} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { padding: SPACE.md, paddingBottom: SPACE.sm, borderRadius: CORNER.sm, backgroundColor: palette.blueTint },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: 6 },
  answer: { flexGrow: 1, minWidth: '48%' },
}));
