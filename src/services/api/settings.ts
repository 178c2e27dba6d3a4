import type { SettingsChange } from '../../../core/members/api';
import type { Http } from '../http';

export async function putSettings(http: Http, change: SettingsChange): Promise<void> {
  await http.put('/settings', change);
}
