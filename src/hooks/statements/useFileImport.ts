import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Destination, FileQuestion, ImportOutcome } from '../../../core/statements/api';
import { FILE_TOO_LARGE } from '../../../core/statements/limits';
import type { Answers, ImportRequest } from '../../../core/statements/schemas';
import { postImport, postPreview } from '../../services/api/statements';
import { listenForDrops, pickFile } from '../../services/statements/filePicker';
import type { PickedFile } from '../../types/pickedFile';
import { newId } from '../../utils/newId';
import { failedWith, failureMessage } from '../../utils/requestFailure';
import { useMemberScope } from '../members/useSession';
import { takeHandedOverFile } from './useAddFile';
import { useFileProgress } from './useFileProgress';

const UNOPENED = 'We couldn’t open that file. Check that it has finished downloading, and choose it again.';

export type ImportStep =
  | { name: 'choosing' | 'reading' }
  | { name: 'refused'; message: string; canRetry: boolean }
  | { name: 'asking'; question: FileQuestion }
  | { name: 'previewing' | 'saving'; outcome: ImportOutcome; problem?: string };

interface FileImport {
  step: ImportStep;
  fileName: string | undefined;
  /** Of the reading or saving that is under way. */
  share: number;
  takesDrops: boolean;
  pick(): Promise<void>;
  answer(name: keyof Answers, value: string): void;
  sendTo(destination: Destination): void;
  retry(): void;
  /** Gives nothing if it failed, which the step then says. */
  save(): Promise<ImportOutcome | undefined>;
}

interface Attempt {
  file: PickedFile;
  answers: Answers;
  place: ImportRequest;
  /** So that saving again after a lost reply is the same import. */
  importId: string;
}

const placeOf = ({ id, name, type }: Destination): ImportRequest => (id ? { accountId: id } : { name, type });

/** One file, from picking it to saving it. Nothing is saved before `save`. */
export function useFileImport(accountId?: string): FileImport {
  const { http, refresh } = useMemberScope();
  const { share, follow } = useFileProgress();
  const [step, setStep] = useState<ImportStep>({ name: 'choosing' });
  const [fileName, setFileName] = useState<string>();
  const latest = useRef<Attempt>(null);

  const preview = useCallback(
    async (fields: Omit<Attempt, 'importId'>) => {
      const attempt = (latest.current = { ...fields, importId: newId() });
      const { file, answers, place } = attempt;
      setFileName(file.name);
      if (!file.bytes) return setStep({ name: 'refused', message: FILE_TOO_LARGE, canRetry: false });
      setStep({ name: 'reading' });
      const next = await follow((onSent) => postPreview(http, file, { ...answers, ...place }, onSent)).then(
        (reply): ImportStep =>
          'question' in reply ? { name: 'asking', ...reply } : { name: 'previewing', outcome: reply },
        (error: unknown): ImportStep => ({
          name: 'refused',
          message: failureMessage(error),
          canRetry: !failedWith(error, 400, 404, 409, 413),
        }),
      );
      if (latest.current === attempt) setStep(next);
    },
    [http, follow],
  );

  const open = useCallback(
    (picking: Promise<PickedFile | null>) =>
      picking.then(
        (file) => void (file && preview({ file, answers: {}, place: { accountId } })),
        () => setStep({ name: 'refused', message: UNOPENED, canRetry: false }),
      ),
    [preview, accountId],
  );

  useEffect(() => void open(Promise.resolve(takeHandedOverFile())), [open]);
  const saving = step.name === 'saving';
  useFocusEffect(useCallback(() => listenForDrops?.((file) => void (saving || open(file))), [open, saving]));

  const again = (change: (attempt: Attempt) => Partial<Attempt>): void => {
    if (latest.current) void preview({ ...latest.current, ...change(latest.current) });
  };

  async function save(): Promise<ImportOutcome | undefined> {
    if (step.name !== 'previewing' || !latest.current) return undefined;
    const { file, answers, importId } = latest.current;
    const { outcome } = step;
    setStep({ name: 'saving', outcome });
    try {
      const request = { ...answers, ...placeOf(outcome.account), importId };
      const saved = await follow((onSent) => postImport(http, file, request, onSent));
      await refresh();
      return saved;
    } catch (error) {
      setStep({ name: 'previewing', outcome, problem: failureMessage(error) });
      return undefined;
    }
  }

  return {
    step,
    fileName,
    share,
    takesDrops: listenForDrops !== null,
    pick: () => open(pickFile()),
    answer: (name, value) => again(({ answers }) => ({ answers: { ...answers, [name]: value } })),
    sendTo: (destination) => again(() => ({ place: placeOf(destination) })),
    retry: () => again(() => ({})),
    save,
  };
}
