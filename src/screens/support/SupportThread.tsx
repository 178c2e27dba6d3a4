import type { ReactElement } from 'react';
import type { SettingsPageProps } from '../../navigation/types';
import { ThreadPage } from './ThreadPage';

export function SupportThread({ route: { params } }: SettingsPageProps<'SupportThread'>): ReactElement {
  return <ThreadPage key={params.id} id={params.id} reader="member" />;
}
