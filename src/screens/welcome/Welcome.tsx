import { type ReactElement, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageFrame } from '../../components/common/PageFrame';
import { COLUMN, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';
import { laterScreen } from '../../navigation/laterScreen';
import { WelcomeIntro } from './WelcomeIntro';

// Home needs no form library, so a browser fetches them with the other screens while the intro shows.
const EntranceForm = laterScreen('EntranceForm');

export function Welcome(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const formTop = useRef(0);
  const showForm = useCallback(() => scroller.current?.scrollTo({ y: formTop.current - SPACE.sm }), []);

  return (
    <PageFrame>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <WelcomeIntro />
        <View style={[COLUMN, styles.content]} onLayout={({ nativeEvent }) => (formTop.current = nativeEvent.layout.y)}>
          <EntranceForm bringIntoView={showForm} />
        </View>
      </ScrollView>
    </PageFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  statusBar: { backgroundColor: palette.band },
  content: { marginTop: -SPACE.xl, gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
}));
