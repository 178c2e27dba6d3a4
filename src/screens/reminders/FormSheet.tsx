import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { Words } from '../../components/common/Words';
import { FormError } from '../../components/forms/FormError';
import { Sheet } from '../../components/modals/Sheet';
import { SPACE } from '../../constants/tokens';
import { useConfirmation } from '../../hooks/feedback/useConfirmation';
import { DISCARD_CHANGES } from '../../hooks/forms/useLeaveGuard';
import type { Submission } from '../../hooks/forms/useSubmit';

/** A toast would say this under the sheet, out of sight. */
export const NOT_STORED = { message: 'That wasn’t saved. This device may be out of space.' };

interface FormSheetProps {
  title: string;
  /** What it is about, under the title. */
  subject: string;
  saveLabel: string;
  submission: Submission;
  dirty: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with one button that saves. It asks before what was entered is lost. */
export function FormSheet({
  title,
  subject,
  saveLabel,
  submission,
  dirty,
  onClose,
  children,
}: FormSheetProps): ReactElement {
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
      <Words variant="small" tone="secondary" style={styles.subject}>
        {subject}
      </Words>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ subject: { marginTop: -SPACE.sm, marginBottom: -SPACE.xs } });
