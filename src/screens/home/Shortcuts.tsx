import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../components/common/Icon';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import { CORNER, SPACE } from '../../constants/tokens';
import { useOnline } from '../../hooks/data/useOnline';
import { useCramped } from '../../hooks/look/useCramped';
import type { HomePageProps } from '../../navigation/types';

export function Shortcuts(): ReactElement {
  const { navigate } = useNavigation<HomePageProps<'Home'>['navigation']>();
  const online = useOnline();
  return (
    <View style={styles.row}>
      <Shortcut icon="calendar-clear-outline" label="Bills" onPress={() => navigate('Bills')} />
      <Shortcut icon="options-outline" label="Formula" onPress={() => navigate('Formula')} />
      <Shortcut
        icon="alarm-outline"
        label="Reminders"
        onPress={() => navigate('InboxTab', { screen: 'Inbox', params: { filter: 'reminders' } })}
      />
      <Shortcut icon="add" label="Link account" disabled={!online} onPress={() => navigate('LinkAccount')} />
    </View>
  );
}

interface ShortcutProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function Shortcut({ icon, label, disabled, onPress }: ShortcutProps): ReactElement {
  const width = useCramped() ? '50%' : '25%';
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={onPress} style={[styles.shortcut, { width }]}>
      <IconDisc name={icon} size={48} tone={disabled ? 'secondary' : 'blue'} />
      <Words variant="caption" weight="medium" align="center" tone={disabled ? 'secondary' : 'text'}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.sm },
  shortcut: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.md,
  },
});
