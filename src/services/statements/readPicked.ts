import { STATEMENT_LIMITS } from '../../../core/statements/limits';
import type { PickedFile } from '../../types/pickedFile';

export async function readPicked(name: string, file: Pick<Blob, 'size' | 'arrayBuffer'>): Promise<PickedFile> {
  const bytes = file.size > STATEMENT_LIMITS.fileBytes ? null : await file.arrayBuffer();
  return { name: name.slice(-STATEMENT_LIMITS.fileNameLength), bytes };
}
