import type { Snapshot } from '../../../core/snapshot';
import type { Http } from '../http';
import { inCurrentFormat } from '../upgrades/snapshot';

export interface TaggedSnapshot {
  snapshot: Snapshot;
  etag: string | null;
}

/** Gives `known` back when the server says that nothing has changed. */
export async function getSnapshot(http: Http, known?: TaggedSnapshot): Promise<TaggedSnapshot> {
  const { status, data, headers } = await http.get<Snapshot>('/snapshot', {
    headers: known?.etag ? { 'If-None-Match': known.etag } : {},
    validateStatus: (code) => code === 200 || code === 304,
  });
  if (status === 304 && known) return known;
  return { snapshot: inCurrentFormat(data), etag: (headers.etag as string | undefined) ?? null };
}
