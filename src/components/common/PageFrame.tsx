import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useContext, useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/tokens';
import { ToasterContext } from '../../contexts/ToasterContext';
import { themedStyles } from '../../hooks/look/usePalette';
import { bringFocusTo } from '../../utils/keyboard';

interface PageFrameProps {
  /** Pinned to the foot of the page. */
  footer?: ReactNode;
  children: ReactNode;
}

/** What every page sits in. It keeps content clear of the keyboard and the home bar, and toasts clear of the footer. */
export function PageFrame({ footer, children }: PageFrameProps): ReactElement {
  const styles = useStyles();
  const { setClearance } = useContext(ToasterContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const homeBar = tabBarHeight === undefined ? insets.bottom : 0;
  const [footerHeight, setFooterHeight] = useState(0);
  const clearance = (tabBarHeight ?? 0) + homeBar + (footer ? footerHeight : 0);
  const page = useRef<View>(null);

  useFocusEffect(useCallback(() => bringFocusTo(page.current), []));
  useFocusEffect(useCallback(() => setClearance(clearance), [clearance, setClearance]));

  return (
    <View ref={page} role="main" style={[styles.page, footer ? styles.footed : null, { paddingBottom: homeBar }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {children}
        {footer ? (
          <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            <View style={[COLUMN, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  footed: { backgroundColor: palette.card },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.border },
  footerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
