import type { Listing } from '../../../core/api';
import type { FilePreview, ImportOutcome, ImportProgress, PastImport } from '../../../core/statements/api';
import type { ImportRequest, KeptAccountFields } from '../../../core/statements/schemas';
import type { PickedFile } from '../../types/pickedFile';
import type { Http } from '../http';

/** The largest file takes a while to send from a phone, and to save. */
const LONG_TIMEOUT_MS = 5 * 60_000;

async function postFile<Reply>(
  http: Http,
  file: PickedFile,
  request: ImportRequest,
  onSent: (share: number) => void,
): Promise<Reply> {
  const { data } = await http.post<Reply>('/statements', file.bytes, {
    params: { ...request, fileName: file.name },
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: LONG_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onSent(progress),
  });
  return data;
}

export function postPreview(
  http: Http,
  file: PickedFile,
  request: ImportRequest,
  onSent: (share: number) => void,
): Promise<FilePreview> {
  return postFile(http, file, { ...request, preview: 'true' }, onSent);
}

export const postImport = postFile<ImportOutcome>;

export async function getImportProgress(http: Http): Promise<ImportProgress> {
  return (await http.get<ImportProgress>('/statements/progress')).data;
}

export async function getPastImports(http: Http, accountId: string): Promise<PastImport[]> {
  return (await http.get<Listing<PastImport>>(`/accounts/${accountId}/statements`)).data.items;
}

export async function deleteImport(http: Http, accountId: string, importId: string, force: boolean): Promise<void> {
  await http.delete(`/accounts/${accountId}/statements/${importId}`, { params: { force }, timeout: LONG_TIMEOUT_MS });
}

export async function postKeptAccount(http: Http, fields: KeptAccountFields): Promise<void> {
  await http.post('/accounts', fields);
}
