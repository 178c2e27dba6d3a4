import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE, TOUCH_TARGET } from '../../constants/tokens';
import { LARGEST_BAND_SCALE } from '../../constants/typography';
import { themedStyles } from '../../hooks/look/usePalette';
import { IconButton, type IconButtonProps } from './IconButton';
import { PageBody, type PageBodyProps } from './PageBody';
import { PageFrame } from './PageFrame';
import { Words } from './Words';

interface StackPageProps extends PageBodyProps {
  title: string;
  /** Shows a cross in place of the back arrow. */
  modal?: boolean;
  /** In place of going back. */
  onLeave?: () => void;
  actions?: readonly IconButtonProps[];
  footer?: ReactNode;
}

/** A page opened from another. */
export function StackPage({ title, modal, onLeave, actions = [], footer, ...body }: StackPageProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  // Equal sides keep the title centred.
  const side = { width: TOUCH_TARGET * Math.max(1, actions.length) };
  return (
    <PageFrame footer={footer}>
      <View style={[styles.band, { paddingTop: Math.max(top, SPACE.sm) }]}>
        <View style={[COLUMN, styles.row]}>
          <View style={[styles.side, side]}>
            <IconButton
              icon={modal ? 'close' : 'chevron-back'}
              label={modal ? 'Close' : 'Back'}
              tone="onBand"
              onPress={onLeave ?? navigation.goBack}
            />
          </View>
          <Words
            level={1}
            variant="section"
            tone="onBand"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={LARGEST_BAND_SCALE}
            style={styles.title}
          >
            {title}
          </Words>
          <View style={[styles.side, side]}>
            {actions.map((action) => (
              <IconButton key={action.icon} tone="onBand" {...action} />
            ))}
          </View>
        </View>
      </View>
      <PageBody {...body} />
    </PageFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  band: { backgroundColor: palette.band },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  side: { flexDirection: 'row' },
  title: { flex: 1 },
}));
