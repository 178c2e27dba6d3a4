import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Tappable } from '../components/common/Tappable';
import { Words } from '../components/common/Words';
import { COLUMN, CORNER, SPACE } from '../constants/tokens';
import { LARGEST_TAB_SCALE } from '../constants/typography';
import { useSnapshot } from '../hooks/data/useSnapshot';
import { themedStyles } from '../hooks/look/usePalette';
import type { TabRoutes } from './types';

const TABS = {
  HomeTab: { label: 'Home', icon: 'home' },
  InboxTab: { label: 'Inbox', icon: 'file-tray' },
  AccountsTab: { label: 'Accounts', icon: 'wallet' },
  SettingsTab: { label: 'Settings', icon: 'settings' },
} as const;

const LARGEST_COUNT = 99;

function badgeFor(count: number | undefined): string | null {
  if (!count) return null;
  return count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : String(count);
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={[COLUMN, styles.tabs]}>
        {state.routes.map((route, index) => (
          <Tab key={route.key} route={route} active={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  active: boolean;
}

function Tab({ route, active, navigation }: TabProps): ReactElement {
  const styles = useStyles();
  const { label, icon } = TABS[route.name as keyof TabRoutes];
  const tone = active ? 'blue' : 'secondary';
  const countsReplies = route.name === 'SettingsTab';
  const count = useSnapshot(({ inbox, unreadThreads }) =>
    badgeFor({ InboxTab: inbox.toReviewCount, SettingsTab: unreadThreads }[route.name]),
  );

  function open(): void {
    // The tab's stack hears this, and returns to its first page if the tab is already in view.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!active) navigation.navigate(route.name);
  }

  return (
    <Tappable
      role="tab"
      aria-selected={active}
      aria-label={count ? `${label}, ${count} ${countsReplies ? 'to read' : 'to review'}` : label}
      onPress={open}
      style={styles.tab}
    >
      <Icon name={active ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Words
        variant="caption"
        weight={active ? 'semibold' : 'medium'}
        tone={tone}
        maxFontSizeMultiplier={LARGEST_TAB_SCALE}
      >
        {label}
      </Words>
      {count && (
        <View style={styles.count}>
          <Words variant="caption" weight="bold" tone="onFill" align="center" maxFontSizeMultiplier={1}>
            {count}
          </Words>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.border },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACE.sm },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.xs, paddingTop: 10, paddingBottom: SPACE.sm },
  count: {
    position: 'absolute',
    top: 3,
    left: '50%',
    marginLeft: 5,
    minWidth: 22,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.blue,
  },
}));
