import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../components/common/Icon';
import { AppMark } from '../../components/common/Sunrise';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import { APP_NAME, COLUMN, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';

const PROMISES: [IconName, string][] = [
  ['wallet-outline', 'See what’s left once bills are covered'],
  ['notifications-outline', 'Know when money comes and goes'],
  ['file-tray-outline', 'Review it at your own pace'],
];
const DAWN = 250;

export function WelcomeIntro(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View aria-hidden style={styles.dawn}>
        <Svg width={DAWN} height={DAWN}>
          {[1, 0.7, 0.4].map((share) => (
            <Circle key={share} cx={DAWN} cy={DAWN} r={DAWN * share} fill="black" opacity={0.06} />
          ))}
        </Svg>
      </View>
      <View style={[COLUMN, styles.content]}>
        <AppMark size={64} onBand />
        <Words level={1} variant="title" tone="onBand" style={styles.name}>
          {APP_NAME}
        </Words>
        <Words tone="onBand" style={styles.tagline}>
          A calm look at your money.
        </Words>
        {PROMISES.map(([icon, promise]) => (
          <View key={icon} style={styles.promise}>
            <Icon name={icon} tone="onBand" />
            <Words variant="label" tone="onBand" style={styles.promiseWords}>
              {promise}
            </Words>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  band: { backgroundColor: palette.band, paddingTop: SPACE.xxl, paddingBottom: SPACE.xxl + SPACE.xl },
  dawn: { position: 'absolute', right: 0, bottom: 0 },
  content: { paddingHorizontal: SPACE.xxl },
  name: { marginTop: SPACE.xl },
  tagline: { marginTop: SPACE.xs, marginBottom: SPACE.md },
  promise: { flexDirection: 'row', gap: SPACE.md, marginTop: SPACE.md },
  promiseWords: { flex: 1 },
}));
