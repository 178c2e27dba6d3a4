import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Institution } from '../../../core/accounts/api';
import { OfflineHint } from '../../components/common/OfflineHint';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow } from '../../components/common/SettingRows';
import { Sheet } from '../../components/modals/Sheet';
import { useInstitutionActions } from '../../hooks/accounts/useInstitutionActions';
import { useOnline } from '../../hooks/data/useOnline';

export function InstitutionMenu({
  institution,
  onClose,
}: {
  institution: Institution;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const { updateAndSay, remove } = useInstitutionActions();
  const { id, name, retired, practice } = institution;
  const closeThen = (action: () => unknown) => ({
    disabled: !online,
    onPress() {
      onClose();
      action();
    },
  });

  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        {!retired && (
          <LinkRow
            icon="refresh-outline"
            label="Check for updates"
            hint={practice ? undefined : 'Banks are read one to four times a day'}
            chevron={false}
            {...closeThen(updateAndSay)}
          />
        )}
        {!retired && (
          <LinkRow
            icon="link-outline"
            label="Reconnect"
            hint="Sign in to this bank again"
            {...closeThen(() => navigation.navigate('LinkAccount', { institutionId: id }))}
          />
        )}
        <LinkRow
          icon="help-buoy-outline"
          label="Ask us for help"
          {...closeThen(() => navigation.navigate('NewThread', { category: 'problem', institutionName: name }))}
        />
        <LinkRow
          icon="trash-outline"
          tone="danger"
          label="Remove this bank"
          chevron={false}
          {...closeThen(() => remove(institution))}
        />
      </RowGroup>
      <OfflineHint doing="Managing a bank" />
    </Sheet>
  );
}
