import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import type { Role } from '../../../core/members/api';
import { supportReplySchema } from '../../../core/support/schemas';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingQuery } from '../../components/common/AwaitingQuery';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { OfflineHint } from '../../components/common/OfflineHint';
import { EmptyView, LoadingView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { FormError } from '../../components/forms/FormError';
import { FormField } from '../../components/forms/FormField';
import { useOnline } from '../../hooks/data/useOnline';
import { useFailureToast } from '../../hooks/feedback/useFailureToast';
import { useShowToast } from '../../hooks/feedback/useShowToast';
import { useKeyboardOpened } from '../../hooks/forms/useKeyboardOpened';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useThreadActions, useThreads } from '../../hooks/support/useThreads';
import { Conversation } from './Conversation';

/** One conversation and its reply form, as the member or the staff see it. */
export function ThreadPage({ id, reader }: { id: string; reader: Role }): ReactElement {
  const desk = reader === 'staff' ? 'staff' : 'support';
  const threads = useThreads(desk);
  const thread = threads.data?.find((each) => each.id === id);
  const { reply, resolve } = useThreadActions(desk);
  const online = useOnline();
  const showToast = useShowToast();
  const showFailure = useFailureToast();

  const form = useForm({ defaultValues: { text: '' }, resolver: yupResolver(supportReplySchema) });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { submit, busy, problem } = useSubmit(form, async ({ text }) => {
    await reply(id, text);
    form.reset();
  });

  const scroller = useRef<ScrollView>(null);
  useKeyboardOpened(() => scroller.current?.scrollToEnd());
  const messageCount = thread?.messages.length;
  useEffect(() => {
    const laidOut = requestAnimationFrame(() => scroller.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(laidOut);
  }, [messageCount]);

  async function markResolved(): Promise<void> {
    await resolve(id);
    showToast({ message: 'Marked as resolved.' });
    leave();
  }

  return (
    <StackPage title="Conversation" banner={<ConnectionBanner />} scrollRef={scroller}>
      <AwaitingQuery query={threads} />
      {threads.data &&
        !thread &&
        (threads.isFetchedAfterMount ? (
          <EmptyView
            icon="chatbubble-outline"
            title="This conversation isn’t here"
            message="It may have been resolved or removed."
          />
        ) : (
          <LoadingView />
        ))}
      {thread && (
        <>
          <Conversation thread={thread} reader={reader} />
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
          {reader === 'staff' && (
            <ActionButton
              variant="secondary"
              icon="checkmark"
              label="Mark resolved"
              disabled={!online || form.formState.isDirty}
              onPress={() => markResolved().catch(showFailure)}
            />
          )}
          <OfflineHint doing="Sending" />
        </>
      )}
    </StackPage>
  );
}
