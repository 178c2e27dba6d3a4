import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { LIMITS_OF_USE } from '../../../core/limits';
import { passwordChangeSchema } from '../../../core/members/schemas';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { OfflineHint } from '../../components/common/OfflineHint';
import { StackPage } from '../../components/common/StackPage';
import { Words } from '../../components/common/Words';
import { FormError } from '../../components/forms/FormError';
import { FormField } from '../../components/forms/FormField';
import { PasswordField } from '../../components/forms/PasswordField';
import { useOnline } from '../../hooks/data/useOnline';
import { useShowToast } from '../../hooks/feedback/useShowToast';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useMembership } from '../../hooks/members/useMembership';

export function ChangePassword(): ReactElement {
  const online = useOnline();
  const showToast = useShowToast();
  const { changePassword } = useMembership();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: yupResolver(passwordChangeSchema),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { submit, busy, problem } = useSubmit(form, async (change) => {
    await changePassword(change);
    showToast({ message: 'Your password is changed.' });
    leave();
  });

  return (
    <StackPage title="Change password" banner={<ConnectionBanner />}>
      <Words variant="small" tone="secondary">
        You’ll stay signed in here, and be signed out everywhere else.
      </Words>
      <FormField
        as={PasswordField}
        control={form.control}
        name="currentPassword"
        label="Current password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        as={PasswordField}
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${LIMITS_OF_USE.passwordLength.min} characters.`}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FormError message={problem} />
      <ActionButton label="Save new password" busy={busy} disabled={!online} onPress={submit} />
      <OfflineHint doing="Changing your password" />
    </StackPage>
  );
}
