import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { sumCents } from '../../../core/money';
import { groupByPayer, type PayerGroup } from '../../../core/reminders/debts';
import { countOf } from '../../../core/text';
import { Amount } from '../../components/common/Amount';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { useReminders } from '../../hooks/reminders/useReminders';

function whoOwes(groups: PayerGroup[]): string {
  const [first, second] = groups;
  if (!first?.name) return countOf(first?.debts.length ?? 0, 'reminder');
  if (!second) return `From ${first.name}`;
  return `From ${first.name} and ${groups.length === 2 && second.name ? second.name : 'others'}`;
}

/** Home's section. It is in the first script, so it imports no forms or sheets. */
export function OwedToYou(): ReactElement | null {
  const navigation = useNavigation();
  const owing = groupByPayer(useReminders() ?? []).filter(({ owedCents }) => owedCents > 0);
  if (!owing.length) return null;

  const showReminders = (): void =>
    navigation.navigate('Tabs', { screen: 'InboxTab', params: { screen: 'Inbox', params: { filter: 'reminders' } } });
  return (
    <>
      <SectionHeading title="Owed to you" />
      <Panel flush>
        <ListRow
          icon="alarm-outline"
          title={whoOwes(owing)}
          subtitle="Not in your smart balance"
          trailing={<Amount cents={sumCents(owing, ({ owedCents }) => owedCents)} />}
          onPress={showReminders}
        />
      </Panel>
    </>
  );
}
