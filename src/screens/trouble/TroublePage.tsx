import { hide as hideSplash } from 'expo-splash-screen';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyView } from '../../components/common/PageStates';
import { Words } from '../../components/common/Words';
import { APP_NAME, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';

/** Shown in place of the whole app, so it leans on neither the navigator nor a sign-in. */
export function TroublePage(view: ComponentProps<typeof EmptyView>): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => hideSplash(), []);
  return (
    <View role="main" style={[styles.page, { paddingBottom: bottom }]}>
      <View style={[styles.band, { paddingTop: top + SPACE.lg }]}>
        <Words level={1} variant="section" tone="onBand" align="center">
          {APP_NAME}
        </Words>
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyView {...view} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  band: { padding: SPACE.lg, backgroundColor: palette.band },
  content: { flexGrow: 1, padding: SPACE.lg },
}));
