import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useReminderQuestions } from './useReminderQuestions';

/** The first thing that reminders have to ask, if there is one. */
export function ReminderQuestion({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const [first] = useReminderQuestions();
  if (!first) return null;
  return (
    <View key={first.key} style={style}>
      {first.box}
    </View>
  );
}
