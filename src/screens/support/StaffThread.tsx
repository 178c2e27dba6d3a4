import type { ReactElement } from 'react';
import type { SettingsPageProps } from '../../navigation/types';
import { ThreadPage } from './ThreadPage';

export function StaffThread({ route: { params } }: SettingsPageProps<'StaffThread'>): ReactElement {
  return <ThreadPage key={params.id} id={params.id} reader="staff" />;
}
