import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { COLUMN, CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';
import { ActionButton, type Offer } from './ActionButton';
import { Icon } from './Icon';
import { Words } from './Words';

interface NoticeProps {
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Offer & { disabled?: boolean };
  /** Edge to edge, for a page's `banner`. */
  strip?: boolean;
}

export function Notice({
  icon = 'information-circle-outline',
  title,
  message,
  action,
  strip,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.ground, !strip && styles.boxed]}>
      <View style={[COLUMN, styles.content]}>
        <View style={[styles.row, strip && styles.centred]}>
          <Icon name={icon} tone="amber" />
          <View style={styles.wording}>
            {title ? (
              <Words variant="small" weight="semibold">
                {title}
              </Words>
            ) : null}
            {message ? <Words variant="small">{message}</Words> : null}
          </View>
        </View>
        {action && <ActionButton compact variant="secondary" {...action} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { backgroundColor: palette.amberTint },
  boxed: { borderRadius: CORNER.md, borderWidth: 1, borderColor: palette.amberBorder },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.md },
  centred: { alignItems: 'center' },
  wording: { flex: 1 },
}));
