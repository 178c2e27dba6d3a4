import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BalancePicture } from '../../../core/balance/smartBalance';
import { Amount } from '../../components/common/Amount';
import { Icon } from '../../components/common/Icon';
import { Panel, Rule } from '../../components/common/Panel';
import { Tag } from '../../components/common/Tag';
import { Tappable } from '../../components/common/Tappable';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import { CORNER, SPACE } from '../../constants/tokens';
import { useAnnouncedAmount } from '../../hooks/balance/useAnnouncedAmount';
import { useIsStale } from '../../hooks/balance/useIsStale';
import type { DatedLedger } from '../../hooks/balance/useLedger';
import { useCramped } from '../../hooks/look/useCramped';
import { themedStyles } from '../../hooks/look/usePalette';
import { OffersNotice } from '../finding/OffersNotice';
import { Breakdown } from './Breakdown';
import { countsChecking, footnotes, gentleLine, isStillFinding, waitingWords } from './homeWords';
import { LastUpdated } from './LastUpdated';
import { Note } from './Note';
import { Questions } from './Questions';
import { SinceLastLook } from './SinceLastLook';

export function BalanceCard({ ledger, picture }: { ledger: DatedLedger; picture: BalancePicture }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { totalCents, lastUpdatedAt } = picture.balance;
  const stale = useIsStale(picture.balance);
  const sources = ledger.institutions.filter(({ id }) => picture.counted.some((each) => each.institutionId === id));
  const showAge = stale || sources.some(({ status }) => status !== 'active');
  const [stillToLeave, afterIt] = waitingWords(picture, stale) ?? [];
  const openFormula = (): void => navigation.navigate('Formula');
  useAnnouncedAmount('Your smart balance is now', totalCents);

  return (
    <Panel raised role="region" aria-label="Smart balance" style={styles.card}>
      <View style={styles.top}>
        <View style={styles.heading}>
          <Words level={2} variant="label" tone="secondary">
            Smart balance
          </Words>
          {sources.some(({ practice }) => practice) && <Tag label="Practice money" />}
        </View>
        <TextLink inline chevron label="Adjust" aria-label="Adjust the formula" onPress={openFormula} />
      </View>
      <View>
        <Amount testID="smart-balance" variant="balance" cents={totalCents} />
        <Words variant="small" tone="secondary">
          {gentleLine(ledger, picture, stale)}
        </Words>
      </View>
      <OffersNotice />
      <SinceLastLook ledger={ledger} picture={picture} />
      {stillToLeave && (
        <Prompt
          icon="hourglass-outline"
          text={stillToLeave}
          upshot={afterIt}
          onPress={() => navigation.navigate('Tabs', { screen: 'HomeTab', params: { screen: 'Bills' } })}
        />
      )}
      <Questions />
      {!ledger.accounts.some(({ type }) => type === 'checking') && (
        <Prompt
          icon="link-outline"
          text="Link a checking account to see what’s left."
          onPress={() => navigation.navigate('LinkAccount')}
        />
      )}
      {countsChecking(picture) && ledger.settings.subtractBills && !ledger.bills.length && !isStillFinding(ledger) && (
        <Prompt
          icon="add-circle-outline"
          text="Add your bills to see what’s left."
          onPress={() => navigation.navigate('BillEditor')}
        />
      )}
      <View style={styles.rule}>
        <Rule />
      </View>
      <Breakdown settings={ledger.settings} picture={picture} onPress={openFormula} />
      {footnotes(ledger, picture, stale).map((note, index) => (
        <Note key={index} {...note} />
      ))}
      {showAge && lastUpdatedAt && <LastUpdated at={lastUpdatedAt} counted={picture.counted} />}
    </Panel>
  );
}

interface PromptProps {
  icon: IconName;
  text: string;
  upshot?: string;
  onPress: () => void;
}

function Prompt({ icon, text, upshot, onPress }: PromptProps): ReactElement {
  const cramped = useCramped();
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.prompt}>
      {!cramped && <Icon name={icon} tone="blue" />}
      <Words variant="small" style={styles.grown}>
        {text}
        {upshot && <Words variant="small" weight="semibold">{`\n${upshot}`}</Words>}
      </Words>
      {!cramped && <Icon name="chevron-forward" size={16} />}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  rule: { marginTop: SPACE.xs },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: CORNER.sm,
    backgroundColor: palette.blueTint,
  },
  grown: { flex: 1, minWidth: 0 },
}));
