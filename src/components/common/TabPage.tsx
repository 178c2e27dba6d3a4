import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/tokens';
import { LARGEST_BAND_SCALE } from '../../constants/typography';
import { useLowWindow } from '../../hooks/look/useCramped';
import { themedStyles } from '../../hooks/look/usePalette';
import { PageBody, type PageBodyProps } from './PageBody';
import { PageFrame } from './PageFrame';
import { Words } from './Words';

interface TabPageProps extends PageBodyProps {
  title: string;
  subtitle?: string;
  /** At the right of the band: an `<ActionButton variant="band">`. */
  action?: ReactNode;
  footer?: ReactNode;
}

/** The first page of a tab. */
export function TabPage({ title, subtitle, action, footer, ...body }: TabPageProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const low = useLowWindow();
  return (
    <PageFrame footer={footer}>
      <View
        style={[
          styles.band,
          low ? { paddingTop: top + SPACE.xs, paddingBottom: 0 } : { paddingTop: Math.max(top + SPACE.xs, SPACE.lg) },
        ]}
      >
        <View style={[COLUMN, styles.row]}>
          <View style={low ? styles.titlesInLine : styles.titles}>
            <Words level={1} variant="title" tone="onBand" maxFontSizeMultiplier={LARGEST_BAND_SCALE}>
              {title}
            </Words>
            {subtitle ? (
              <Words variant="small" tone="onBand" maxFontSizeMultiplier={LARGEST_BAND_SCALE}>
                {subtitle}
              </Words>
            ) : null}
          </View>
          {action}
        </View>
      </View>
      <PageBody {...body} />
    </PageFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  band: { paddingBottom: SPACE.sm, backgroundColor: palette.band },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  titlesInLine: {
    paddingVertical: SPACE.xs,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.md,
  },
  titles: { flexGrow: 1, flexBasis: 120, minHeight: 50, justifyContent: 'center' },
}));
