import type { ReactElement } from 'react';
import { TextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/modals/Sheet';

/** For where a message can be neither shared nor copied for the member. */
export function MessageSheet({ message, onClose }: { message: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title="Share a reminder" onClose={onClose}>
      <TextField
        multiline
        autoFocus
        selectTextOnFocus
        label="Message"
        hint="Copy this, then paste it into a text or email."
        value={message}
        showSoftInputOnFocus={false}
      />
    </Sheet>
  );
}
