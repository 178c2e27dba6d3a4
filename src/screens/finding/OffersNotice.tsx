import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCents } from '../../../core/money';
import { Icon } from '../../components/common/Icon';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import { CORNER, SPACE } from '../../constants/tokens';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { themedStyles } from '../../hooks/look/usePalette';
import { foundWords } from './offerWords';

/** The way to the found bills. It draws nothing while no offer waits. */
export function OffersNotice(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const offers = useSnapshot((snapshot) => snapshot.offers);
  if (!offers || (offers.bills.length === 0 && !offers.pay)) return null;
  const count = offers.bills.length;
  const sum = formatCents(offers.totalCents);
  return (
    <Tappable onPress={() => navigation.navigate('FoundBills')} style={styles.box}>
      <View style={styles.wording}>
        <Words variant="label" weight="semibold">
          {foundWords(count)}
        </Words>
        <Words variant="small">
          {count === 0 && 'Add it to see the days ahead.'}
          {count === 1 && `Its ${sum} isn’t counted yet.`}
          {count > 1 && `${sum} in all, not counted yet.`}
        </Words>
      </View>
      <Icon name="chevron-forward" size={18} tone="blue" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: CORNER.md,
    backgroundColor: palette.blueTint,
  },
  wording: { flex: 1 },
}));
