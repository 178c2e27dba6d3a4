import { useEffect, useState } from 'react';
import { getAbout } from '../../services/api/about';

/** Whether making an account takes a code. If the server cannot be asked, its refusal will say so. */
export function useInviteOnly(asking: boolean): boolean {
  const [inviteOnly, setInviteOnly] = useState(false);
  useEffect(() => {
    if (asking)
      getAbout().then(
        (about) => setInviteOnly(about.inviteOnly),
        () => undefined,
      );
  }, [asking]);
  return inviteOnly;
}
