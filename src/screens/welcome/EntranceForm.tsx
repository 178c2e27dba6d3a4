import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { LIMITS_OF_USE } from '../../../core/limits';
import { ActionButton } from '../../components/common/ActionButton';
import { Notice } from '../../components/common/Notice';
import { Panel } from '../../components/common/Panel';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import { FormError } from '../../components/forms/FormError';
import { FormField } from '../../components/forms/FormField';
import { PasswordField } from '../../components/forms/PasswordField';
import { APP_NAME, SPACE } from '../../constants/tokens';
import { useKeyboardOpened } from '../../hooks/forms/useKeyboardOpened';
import { useEntranceForm } from '../../hooks/members/useEntranceForm';
import { usePasswordHelp } from '../../hooks/members/usePasswordHelp';

/** Signs in, or creates an account. */
export function EntranceForm({ bringIntoView }: { bringIntoView: () => void }): ReactElement {
  const { form, creating, asksForCode, expired, deleted, unmatched, busy, problem, submitAs, switchEntrance } =
    useEntranceForm();
  const { help, askForHelp } = usePasswordHelp();
  const submit = (): void => void submitAs(creating);
  useKeyboardOpened(bringIntoView);
  useEffect(() => {
    if (unmatched) bringIntoView();
  }, [unmatched, bringIntoView]);

  return (
    <>
      <Panel raised style={styles.card}>
        <Words level={2} variant="heading">
          {creating ? 'Create your account' : 'Sign in'}
        </Words>
        {expired && !creating && (
          <Notice icon="time-outline" message="Your sign-in has ended. Sign in again to carry on." />
        )}
        {deleted && !creating && <Notice message="Your account has been deleted. You’re welcome back any time." />}
        <FormField
          control={form.control}
          name="email"
          label="Email"
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          textContentType="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          as={PasswordField}
          control={form.control}
          name="password"
          label="Password"
          hint={creating ? `At least ${LIMITS_OF_USE.passwordLength.min} characters.` : undefined}
          autoComplete={creating ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {asksForCode && (
          <FormField
            control={form.control}
            name="inviteCode"
            label="Invite code"
            icon="ticket-outline"
            hint="From the person who runs this service."
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        )}
        <FormError message={problem} />
        <ActionButton label={creating ? 'Create account' : 'Sign in'} busy={busy} onPress={submit} />
        {unmatched && (
          <ActionButton variant="secondary" label="Create an account with this email" onPress={() => submitAs(true)} />
        )}
        {!creating && <TextLink inline label="Forgot your password?" onPress={askForHelp} style={styles.forgot} />}
        {!creating && help ? <Notice icon="key-outline" message={help} /> : null}
      </Panel>
      {!unmatched && (
        <ActionButton
          variant="secondary"
          label={creating ? 'I already have an account' : 'Create an account'}
          onPress={switchEntrance}
        />
      )}
      <Words variant="caption" tone="secondary" align="center">
        {APP_NAME} is free to use.
      </Words>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg }, forgot: { alignSelf: 'center' } });
