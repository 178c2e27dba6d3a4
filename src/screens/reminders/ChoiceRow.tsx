import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';

/** Where the rules between these rows start. */
export const CHOICE_INSET = 48;

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof MARKS;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, title, detail, trailing, checked, onPress }: ChoiceRowProps): ReactElement {
  return (
    <Tappable role={role} aria-checked={checked} onPress={onPress} style={styles.choice}>
      <Icon name={MARKS[role][checked ? 'on' : 'off']} size={22} tone={checked ? 'blue' : 'secondary'} />
      <View style={styles.wording}>
        <Words variant="label" numberOfLines={2}>
          {title}
        </Words>
        {detail ? (
          <Words variant="caption" tone="secondary">
            {detail}
          </Words>
        ) : null}
      </View>
      {trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    padding: SPACE.md,
    paddingHorizontal: 14,
  },
  wording: { flexGrow: 1, flexBasis: 120 },
});
