import type { ReactElement, ReactNode } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { FormError } from '../../components/forms/FormError';
import { Sheet } from '../../components/modals/Sheet';
import { useConfirmation } from '../../hooks/feedback/useConfirmation';
import { DISCARD_CHANGES } from '../../hooks/forms/useLeaveGuard';
import type { Submission } from '../../hooks/forms/useSubmit';

/** A toast would say this under the sheet, out of sight. */
export const NOT_STORED = { message: 'That wasn’t saved. This device may be out of space.' };

interface FormSheetProps {
  title: string;
  saveLabel: string;
  submission: Submission;
  dirty: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with one button that saves. It asks before what was entered is lost. */
export function FormSheet({ title, saveLabel, submission, dirty, onClose, children }: FormSheetProps): ReactElement {
  const confirm = useConfirmation();

  async function close(): Promise<void> {
    if (!dirty || (await confirm(DISCARD_CHANGES))) onClose();
  }

  const footer = (
    <>
      <FormError message={submission.problem} />
      <ActionButton label={saveLabel} busy={submission.busy} onPress={submission.submit} />
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {children}
    </Sheet>
  );
}
