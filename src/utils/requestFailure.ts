import type { Refusal } from '../../core/api';

const UNREACHABLE = 'We couldn’t reach the server. Check your connection and try again.';
const OUR_FAULT = 'Something went wrong on our side. Please try again in a moment.';

export const APP_TOO_OLD: Refusal = {
  code: 'appTooOld',
  message: 'This app needs an update before it can show today’s number.',
};

/** Its message is always fit to show, and it holds nothing of the request. */
export class RequestFailure extends Error {
  /** Null when no reply came. */
  readonly status: number | null;
  readonly code: string | undefined;
  readonly fields: Record<string, string>;

  constructor(status: number | null, refusal?: Refusal) {
    super(refusal?.message ?? (status === null ? UNREACHABLE : OUR_FAULT));
    this.status = status;
    this.code = refusal?.code;
    this.fields = refusal?.fields ?? {};
  }
}

export function failedWith(error: unknown, ...statuses: number[]): error is RequestFailure {
  return error instanceof RequestFailure && error.status !== null && statuses.includes(error.status);
}

export const failureMessage = (error: unknown): string => (error instanceof RequestFailure ? error.message : OUR_FAULT);
