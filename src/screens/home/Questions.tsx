import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { TextLink } from '../../components/common/TextLink';
import { CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';
import { useAccountQuestions } from '../accounts/useAccountQuestions';
import { useBillQuestions } from '../bills/useBillQuestions';
import { useFormulaQuestions } from '../formula/useFormulaQuestions';
import { useReminderQuestions } from '../reminders/useReminderQuestions';
import { useStatementQuestions } from '../statements/useStatementQuestions';
import { useNotificationQuestions } from './useNotificationQuestions';

/** One question at a time: the one that can move the number most, unless the member has gone on to another. */
export function Questions(): ReactElement | null {
  const styles = useStyles();
  const [chosenKey, setChosenKey] = useState<string>();
  const questions = [
    ...useAccountQuestions(),
    ...useStatementQuestions(),
    ...useBillQuestions(),
    ...useFormulaQuestions(),
    ...useReminderQuestions(),
    ...useNotificationQuestions(),
  ].sort((one, other) => other.stakeCents - one.stakeCents);
  const place = Math.max(
    questions.findIndex(({ key }) => key === chosenKey),
    0,
  );
  const shown = questions[place];
  if (!shown) return null;
  return (
    <View style={styles.stack}>
      <Fragment key={shown.key}>{shown.box}</Fragment>
      {questions.length > 1 && (
        <TextLink
          chevron
          label={`${questions.length - 1} more to check`}
          onPress={() => setChosenKey(questions[(place + 1) % questions.length]?.key)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: { marginTop: SPACE.xs, borderRadius: CORNER.sm, backgroundColor: palette.blueTint },
  more: { alignSelf: 'flex-start', marginTop: -SPACE.sm, paddingHorizontal: SPACE.md },
}));
