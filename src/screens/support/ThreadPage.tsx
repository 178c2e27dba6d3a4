import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import type { Role } from '../../../core/members/api';
import { supportReplySchema } from '../../../core/support/schemas';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingQuery } from '../../components/common/AwaitingQuery';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { OfflineHint } from '../../components/common/OfflineHint';
import { EmptyView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { FormError } from '../../components/forms/FormError';
import { FormField } from '../../components/forms/FormField';
import { useOnline } from '../../hooks/data/useOnline';
import { useFailureToast } from '../../hooks/feedback/useFailureToast';
import { useShowToast } from '../../hooks/feedback/useShowToast';
import { useKeyboardOpened } from '../../hooks/forms/useKeyboardOpened';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useKeptDraft } from '../../hooks/support/useKeptDraft';
import { useThread, useThreadActions } from '../../hooks/support/useThreads';
import { failedWith } from '../../utils/requestFailure';
import { Conversation } from './Conversation';

/** One conversation and its reply form, as the member or the staff see it. */
export function ThreadPage({ id, reader }: { id: string; reader: Role }): ReactElement {
  const navigation = useNavigation();
  const query = useThread(reader, id);
  const thread = query.data;
  const { reply, resolve } = useThreadActions();
  const online = useOnline();
  const showToast = useShowToast();
  const showFailure = useFailureToast();

  const form = useForm({ defaultValues: { text: '' }, resolver: yupResolver(supportReplySchema.omit(['id'])) });
  const drafting = useWatch({ control: form.control, name: 'text' }).trim() !== '';
  useKeptDraft(form, id);
  const { submit, busy, problem } = useSubmit(form, async ({ text }, replyId) => {
    await reply(reader, id, { id: replyId, text });
    form.reset();
  });

  const scroller = useRef<ScrollView>(null);
  useKeyboardOpened(() => scroller.current?.scrollToEnd());
  const newestId = thread?.messages.at(-1)?.id ?? '';
  useEffect(() => {
    const laidOut = requestAnimationFrame(() => scroller.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(laidOut);
  }, [newestId]);

  async function markResolved(): Promise<void> {
    await resolve(id, newestId);
    showToast({ message: 'Marked as resolved.' });
    navigation.goBack();
  }

  return (
    <StackPage title="Conversation" banner={<ConnectionBanner />} scrollRef={scroller}>
      {!thread && failedWith(query.error, 404) ? (
        <EmptyView icon="chatbubble-outline" title="This conversation isn’t here" message="It may have been removed." />
      ) : (
        <AwaitingQuery query={query} />
      )}
      {thread && (
        <>
          <Conversation
            thread={thread}
            reader={reader}
            onShowEarlier={query.hasNextPage ? query.fetchNextPage : undefined}
          />
          <FormField
            multiline
            control={form.control}
            name="text"
            label="Reply"
            hint={thread.status === 'resolved' ? 'A reply opens this conversation again.' : undefined}
            readOnly={busy}
          />
          <FormError message={problem} />
          <ActionButton label="Send reply" busy={busy} disabled={!online} onPress={submit} />
          {reader === 'staff' && thread.status !== 'resolved' && (
            <ActionButton
              variant="secondary"
              icon="checkmark"
              label="Mark resolved"
              disabled={!online || drafting}
              onPress={() => markResolved().catch(showFailure)}
            />
          )}
          <OfflineHint doing="Sending" />
        </>
      )}
    </StackPage>
  );
}
