import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import type { Account } from '../../../core/accounts/api';
import type { Destination } from '../../../core/statements/api';
import { ActionButton } from '../../components/common/ActionButton';
import { Icon } from '../../components/common/Icon';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Sheet } from '../../components/modals/Sheet';
import { ACCOUNT_ICONS } from '../../constants/icons';
import { useToday } from '../../hooks/data/useSnapshot';
import { useNamingForm } from '../../hooks/statements/useBalanceForms';
import { DetailRow } from './DetailRow';
import { NamingFields } from './AccountFields';
import { keptWords } from './statementWords';

interface DestinationSheetProps {
  current: Destination;
  kept: Account[];
  onChoose: (destination: Destination) => void;
  onClose: () => void;
}

export function DestinationSheet({ current, kept, onChoose, onClose }: DestinationSheetProps): ReactElement {
  const today = useToday();
  const form = useNamingForm({ name: current.id ? '' : current.name, type: current.type });
  const chooseNew = form.handleSubmit((fields) => onChoose({ id: null, ...fields }));
  return (
    <Sheet
      title="Which account is this?"
      onClose={onClose}
      footer={<ActionButton label={kept.length ? 'Use a new account' : 'Done'} onPress={() => chooseNew()} />}
    >
      {kept.length > 0 && (
        <>
          <RowGroup inset={68}>
            {kept.map((account) => (
              <DetailRow
                key={account.id}
                icon={ACCOUNT_ICONS[account.type]}
                title={account.name}
                subtitle={keptWords(account, today)}
                trailing={account.id === current.id && <Icon name="checkmark" tone="blue" />}
                onPress={() => onChoose(account)}
              />
            ))}
          </RowGroup>
          <SectionHeading quiet title="Or a new account" />
        </>
      )}
      <FormProvider {...form}>
        <NamingFields />
      </FormProvider>
    </Sheet>
  );
}
