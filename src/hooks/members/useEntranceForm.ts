import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { type Credentials, signInSchema, signUpSchema } from '../../../core/members/schemas';
import type { Entrance } from '../../services/api/auth';
import { failedWith, RequestFailure } from '../../utils/requestFailure';
import { useSubmit } from '../forms/useSubmit';
import { useInviteOnly } from './useInviteOnly';
import { useSession, useSessionKeeper } from './useSession';

const SCHEMAS = { login: signInSchema.omit(['timeZone']), signup: signUpSchema.omit(['timeZone']) };

interface EntranceForm extends Omit<ReturnType<typeof useSubmit>, 'submit'> {
  form: UseFormReturn<Credentials>;
  creating: boolean;
  asksForCode: boolean;
  /** The server, not the member, ended the last sign-in. */
  expired: boolean;
  deleted: boolean;
  /** The last sign-in matched no account. */
  unmatched: boolean;
  /** Moves to that way in, and sends what has been typed. */
  submitAs(creating: boolean): Promise<void>;
  switchEntrance(): void;
}

export function useEntranceForm(): EntranceForm {
  const keeper = useSessionKeeper();
  const session = useSession();
  const { expiredEmail, deleted = false } = session.status === 'signedOut' ? session : {};
  const [entrance, setEntrance] = useState<Entrance>('login');
  const [unmatched, setUnmatched] = useState(false);
  const unanswered = useRef(false);
  const form = useForm<Credentials>({
    defaultValues: { email: expiredEmail ?? '', password: '', inviteCode: '' },
    resolver: yupResolver(SCHEMAS[entrance]),
  });

  const signIn = useSubmit(form, (typed) =>
    keeper.enter('login', typed).catch((error: unknown) => {
      setUnmatched(failedWith(error, 401));
      throw error;
    }),
  );
  const signUp = useSubmit(form, (typed) =>
    keeper.enter('signup', typed).catch((error: unknown) => {
      // The account is theirs if the password fits, as after a sign-up whose reply was lost.
      if (!unanswered.current || !failedWith(error, 409)) {
        unanswered.current ||= error instanceof RequestFailure && error.status === null;
        throw error;
      }
      return keeper.enter('login', typed, { onboarding: true }).catch(() => Promise.reject(error));
    }),
  );
  const inviteOnly = useInviteOnly(entrance === 'signup');

  function moveTo(next: Entrance): void {
    setEntrance(next);
    setUnmatched(false);
  }

  return {
    form,
    busy: signIn.busy,
    problem: signIn.problem,
    creating: entrance === 'signup',
    asksForCode: entrance === 'signup' && (inviteOnly || Boolean(form.formState.errors.inviteCode)),
    expired: expiredEmail !== undefined,
    deleted,
    unmatched,
    submitAs(creating) {
      moveTo(creating ? 'signup' : 'login');
      return creating ? signUp.submit() : signIn.submit();
    },
    switchEntrance() {
      form.clearErrors();
      moveTo(entrance === 'login' ? 'signup' : 'login');
    },
  };
}
