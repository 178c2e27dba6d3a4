import type { About } from '../../../core/members/api';
import { createHttp } from '../http';

export async function getAbout(): Promise<About> {
  return (await createHttp().get<About>('/about')).data;
}
