import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Account } from '../../core/accounts/api';
import type { Listing } from '../../core/api';
import type { FilePreview, ImportOutcome, ImportProgress, PastImport } from '../../core/statements/api';
import { FILE_TOO_LARGE, STATEMENT_LIMITS } from '../../core/statements/limits';
import {
  type ImportRequest,
  importSchema,
  keptAccountSchema,
  placedImportSchema,
  undoSchema,
} from '../../core/statements/schemas';
import type { Context } from '../context';
import { replyToError } from '../http/errorReplies';
import { givenValues, type WithParams } from '../http/params';
import { tooLarge } from '../http/refusals';
import { validate } from '../http/validate';
import { addKeptAccount, ownKeptAccount } from '../ledger/keptAccounts';
import { changeMember } from '../members/changeMember';
import { changeAndFollow } from '../members/following';
import { accountOf } from '../members/holdings';
import { readMember } from '../members/readMember';
import { type Reading, readInto } from './destination';
import { previewImport, saveImport } from './importing';
import { importsInto, pastImportOf, readImports } from './importRows';
import { OpenQuestion } from './reading/asker';
import { openFile } from './reading/openFile';
import { undoImport } from './undoing';
import { Workbench } from './workbench';

/** How far along a large file is after each step. */
const SHARES = { opened: 0.1, read: 0.25, saved: 0.9 };

export async function addStatements(app: FastifyInstance, context: Context): Promise<void> {
  const workbench = new Workbench();

  app.post('/accounts', async ({ member, body }, reply): Promise<Account> => {
    const fields = validate(keptAccountSchema, body);
    const row = await changeAndFollow(context, member.id, (change) => addKeptAccount(change, fields));
    reply.code(201);
    return accountOf(row);
  });

  app.get<WithParams>('/accounts/:id/statements', ({ member, params }): Promise<Listing<PastImport>> =>
    readMember(context, member.id, async ({ tx }) => {
      const account = await ownKeptAccount(tx, member.id, params.id);
      const imports = importsInto(account.id, await readImports(tx, { memberId: member.id }));
      return { items: imports.map(pastImportOf).reverse() };
    }),
  );

  app.delete<WithParams<'id' | 'importId'>>('/accounts/:id/statements/:importId', ({ member, params, query }) => {
    const { force } = validate(undoSchema, givenValues(query));
    return changeMember(context, member.id, (change) =>
      undoImport(change, params.id, params.importId, force === 'true'),
    );
  });

  app.get('/statements/progress', { config: { readsNoLedger: true } }, async ({ member }): Promise<ImportProgress> => ({
    share: workbench.shareOf(member.id),
  }));

  /** A function of its own, so that the file's cells can be freed before its rows are saved. */
  async function readBytes(
    memberId: string,
    bytes: Uint8Array,
    request: ImportRequest,
    report: (share: number) => void,
  ): Promise<Reading> {
    const file = await openFile(bytes);
    report(SHARES.opened);
    return readInto(context, memberId, file, request);
  }

  function takeFile({ member, body }: FastifyRequest, request: ImportRequest): Promise<ImportOutcome> {
    const bytes = body instanceof Uint8Array ? body : new Uint8Array();
    return workbench.take(member.id, bytes.length, async (report) => {
      const reading = await readBytes(member.id, bytes, request, report);
      report(SHARES.read);
      if (request.preview === 'true') return previewImport(context, member, reading);
      return saveImport(context, member.id, reading, request, (share) =>
        report(SHARES.read + share * (SHARES.saved - SHARES.read)),
      );
    });
  }

  // A scope of their own, so that only these routes take a large body of any type.
  await app.register(async (files) => {
    files.removeAllContentTypeParsers();
    files.addContentTypeParser(
      '*',
      { parseAs: 'buffer', bodyLimit: STATEMENT_LIMITS.fileBytes },
      async (_request: unknown, bytes: Buffer) => bytes,
    );
    files.setErrorHandler((error: Error & { statusCode?: number }, request, reply) =>
      replyToError(error.statusCode === 413 ? tooLarge(FILE_TOO_LARGE) : error, request, reply),
    );

    files.post<WithParams>('/accounts/:id/statements', async (request) => {
      const values = validate(importSchema, givenValues(request.query));
      const account = await ownKeptAccount(context.reader.free(), request.member.id, request.params.id);
      return takeFile(request, { ...values, accountId: account.id });
    });

    files.post('/statements', async (request): Promise<FilePreview> => {
      const values = validate(placedImportSchema, givenValues(request.query));
      return takeFile(request, values).catch((error: unknown) => {
        if (error instanceof OpenQuestion && values.preview === 'true') return { question: error.question };
        throw error;
      });
    });
  });
}
