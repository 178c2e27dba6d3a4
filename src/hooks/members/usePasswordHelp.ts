import { useState } from 'react';
import { getAbout } from '../../services/api/about';
import { failureMessage } from '../../utils/requestFailure';

/** The app sends no email, so a forgotten password is reset by whoever runs the server. */
async function whoToAsk(): Promise<string> {
  const { contactEmail } = await getAbout();
  return contactEmail
    ? `Write to ${contactEmail} from the email you signed up with, and we’ll send you a new password.`
    : 'Ask the person who runs this service for a new password. They’ll send it to the email you signed up with.';
}

export function usePasswordHelp(): { help: string | null; askForHelp(): void } {
  const [help, setHelp] = useState<string | null>(null);
  return { help, askForHelp: () => void whoToAsk().catch(failureMessage).then(setHelp) };
}
