import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../components/common/Icon';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useWeek } from '../../hooks/inbox/useWeek';
import { ReminderQuestion } from '../reminders/ReminderQuestion';
import { WeekCard } from './WeekCard';

export function CaughtUp(): ReactElement {
  const week = useWeek();
  const anythingMoved = week && [week.inCents, week.billsCents, week.otherCents, week.movedCents].some(Boolean);
  return (
    <View style={styles.page}>
      <View style={styles.head}>
        <IconDisc name="checkmark-done" tone="green" size={64} />
        <Words level={2} variant="heading" align="center">
          All caught up.
        </Words>
      </View>
      <ReminderQuestion />
      {anythingMoved ? (
        <WeekCard week={week} />
      ) : (
        <Words tone="secondary" align="center">
          New activity will show up here.
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.md },
  head: { alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.xl, paddingBottom: SPACE.md },
});
