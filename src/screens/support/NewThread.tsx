import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { SUPPORT_CATEGORIES } from '../../../core/support/api';
import { threadSchema } from '../../../core/support/schemas';
import { ActionButton } from '../../components/common/ActionButton';
import { ChipGroup } from '../../components/common/Chips';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { OfflineHint } from '../../components/common/OfflineHint';
import { StackPage } from '../../components/common/StackPage';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormError } from '../../components/forms/FormError';
import { FormField } from '../../components/forms/FormField';
import { useOnline } from '../../hooks/data/useOnline';
import { useShowToast } from '../../hooks/feedback/useShowToast';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useThreadActions } from '../../hooks/support/useThreads';
import type { RootPageProps } from '../../navigation/types';
import { CATEGORY_LOOKS } from './threadWords';

const OPTIONS = SUPPORT_CATEGORIES.map((value) => ({ value, label: CATEGORY_LOOKS[value].label }));

/** Feedback names no bank, and a missing bank's name is message enough. */
const formSchema = threadSchema
  .omit(['id'])
  .transform((typed: { category: string; text: string; institutionName: string }) => ({
    ...typed,
    institutionName: typed.category === 'feedback' ? null : typed.institutionName,
    text: typed.category === 'missingInstitution' && !typed.text.trim() ? typed.institutionName : typed.text,
  }));

export function NewThread({ route: { params } }: RootPageProps<'NewThread'>): ReactElement {
  const online = useOnline();
  const showToast = useShowToast();
  const { start } = useThreadActions();
  const form = useForm({
    defaultValues: {
      category: params?.category ?? 'feedback',
      institutionName: params?.institutionName ?? '',
      text: '',
    },
    resolver: yupResolver(formSchema),
  });
  const { value: category, onChange: chooseCategory } = useController({
    control: form.control,
    name: 'category',
  }).field;
  const { text: wrote, institutionName: named } = form.formState.dirtyFields;
  const leave = useLeaveGuard(Boolean(wrote || named));
  const { submit, busy, problem } = useSubmit(form, async (request, id) => {
    await start({ ...request, id });
    showToast({ message: 'Sent. You’ll find our reply in Settings, under Support.' });
    leave();
  });
  const missing = category === 'missingInstitution';

  return (
    <StackPage
      modal
      title="New message"
      banner={<ConnectionBanner />}
      footer={
        <>
          <FormError message={problem} />
          <OfflineHint doing="Sending" />
          <ActionButton label="Send" busy={busy} disabled={!online} onPress={submit} />
        </>
      }
    >
      <FieldFrame label="What’s this about?">
        <ChipGroup label="What’s this about?" options={OPTIONS} value={category} onChange={chooseCategory} />
      </FieldFrame>
      {category !== 'feedback' && (
        <FormField
          control={form.control}
          name="institutionName"
          label="Bank or credit union"
          icon="business-outline"
          optional={!missing}
          hint={missing ? 'Its name alone is enough. We’ll look into it and reply.' : undefined}
          autoCapitalize="words"
          autoCorrect={false}
          onBlur={() => form.clearErrors('text')}
        />
      )}
      <FormField
        multiline
        control={form.control}
        name="text"
        label="Message"
        hint="A person reads every message. They see your email, but never your balances or transactions."
      />
    </StackPage>
  );
}
