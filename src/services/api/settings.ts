import type { SettingsChange } from '../../../core/api';
import type { Http } from '../http';

export async function putSettings(http: Http, change: SettingsChange): Promise<void> {
  await http.put('/settings', change);
}
