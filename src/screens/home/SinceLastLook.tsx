import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { billPaidSince, type Look } from '../../../core/balance/looks';
import type { Reason } from '../../../core/balance/reasons';
import type { BalancePicture } from '../../../core/balance/smartBalance';
import { Amount } from '../../components/common/Amount';
import { Icon, IconDisc } from '../../components/common/Icon';
import { Rule } from '../../components/common/Panel';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import { Sheet } from '../../components/modals/Sheet';
import { CORNER, SPACE } from '../../constants/tokens';
import { useLastLook, useReasons } from '../../hooks/balance/useLastLook';
import type { DatedLedger } from '../../hooks/balance/useLedger';
import { useCramped } from '../../hooks/look/useCramped';
import { themedStyles, usePalette } from '../../hooks/look/usePalette';
import { isStillFinding } from './homeWords';
import { changeWords, reasonWords, sinceWords } from './reasonWords';

interface SinceProps {
  ledger: DatedLedger;
  picture: BalancePicture;
}

/** One line on how far the number has moved, which opens the reasons. */
export function SinceLastLook({ ledger, picture }: SinceProps): ReactElement | null {
  const styles = useStyles();
  const { earlier, catchUp } = useLastLook(ledger, picture, !isStillFinding(ledger));
  const [opened, setOpened] = useState<Look | null>(null);
  const close = useCallback(() => {
    setOpened(null);
    catchUp();
  }, [catchUp]);
  const { totalCents } = picture.balance;
  return (
    <>
      {earlier && (earlier.totalCents !== totalCents || billPaidSince(earlier, ledger)) && (
        <Tappable onPress={() => setOpened(earlier)} style={styles.target}>
          <View style={styles.pill}>
            <Words variant="caption" weight="medium" style={styles.shrinking}>
              {`${changeWords(totalCents - earlier.totalCents)} since ${sinceWords(earlier.day, ledger.today)}`}
            </Words>
            <Icon name="chevron-forward" size={14} />
          </View>
        </Tappable>
      )}
      {opened && <ReasonsSheet earlier={opened} ledger={ledger} totalCents={totalCents} onClose={close} />}
    </>
  );
}

interface ReasonsSheetProps {
  earlier: Look;
  ledger: DatedLedger;
  totalCents: number;
  onClose: () => void;
}

function ReasonsSheet({ earlier, ledger, totalCents, onClose }: ReasonsSheetProps): ReactElement {
  const styles = useStyles();
  const { secondary } = usePalette();
  const { reasons, itemised } = useReasons(earlier, ledger, totalCents);
  return (
    <Sheet title={`Since ${sinceWords(earlier.day, ledger.today)}`} onClose={onClose}>
      <View>
        <Sum label="It was" cents={earlier.totalCents} quiet />
        <Rule />
        {reasons ? (
          <View role="list">
            {reasons.map((reason, index) => (
              <ReasonRow key={index} reason={reason} itemised={itemised} />
            ))}
          </View>
        ) : (
          <ActivityIndicator aria-label="Loading" color={secondary} style={styles.loading} />
        )}
        <Sum label="Now" cents={totalCents} />
      </View>
    </Sheet>
  );
}

function Sum({ label, cents, quiet }: { label: string; cents: number; quiet?: boolean }): ReactElement {
  return (
    <View accessible style={useStyles().sum}>
      <Words weight="semibold" tone={quiet ? 'secondary' : 'text'}>
        {label}
      </Words>
      <Amount cents={cents} />
    </View>
  );
}

function ReasonRow({ reason, itemised }: { reason: Reason; itemised: boolean }): ReactElement {
  const { icon, tone, title, detail } = reasonWords(reason, itemised);
  const { cents } = reason;
  const styles = useStyles();
  const cramped = useCramped();
  const trailing = cents ? (
    <Amount movement variant="label" aria-label={changeWords(cents)} cents={cents} />
  ) : (
    <Words variant="small" tone="secondary">
      {changeWords(cents)}
    </Words>
  );
  return (
    <View role="listitem">
      <View accessible style={[styles.reason, !cramped && styles.sideBySide]}>
        {!cramped && <IconDisc name={icon} tone={tone} size={36} />}
        <View style={!cramped && styles.grown}>
          <Words variant="label">{title}</Words>
          {detail && (
            <Words variant="caption" tone="secondary">
              {detail}
            </Words>
          )}
        </View>
        {trailing}
      </View>
      <Rule />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -SPACE.xs, borderRadius: CORNER.round },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 6,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: CORNER.lg,
    backgroundColor: palette.blueTint,
  },
  shrinking: { flexShrink: 1 },
  sum: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: SPACE.md },
  reason: { paddingVertical: 10 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  grown: { flex: 1 },
  loading: { padding: SPACE.xl },
}));
