import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/usePalette';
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
  return (
    <PageFrame footer={footer}>
      <View style={[styles.band, { paddingTop: Math.max(top + SPACE.xs, SPACE.lg) }]}>
        <View style={[COLUMN, styles.row]}>
          <View style={styles.titles}>
            <Words level={1} variant="title" tone="onBand" maxFontSizeMultiplier={1.5}>
              {title}
            </Words>
            {subtitle ? (
              <Words variant="small" tone="onBand" maxFontSizeMultiplier={1.5}>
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
  titles: { flexGrow: 1, flexBasis: 120, minHeight: 50, justifyContent: 'center' },
}));
