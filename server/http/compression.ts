import { gzipSync } from 'node:zlib';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

const WORTH_COMPRESSING = 2048;
const WORTH_A_THREAD = 64 * 1024;
const FASTEST = { level: 1 };
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/;

const gzipped = new WeakMap<Buffer, Buffer>();

/** An unchanged snapshot is the same buffer each time. */
function gzipOnce(payload: Buffer): Buffer {
  // A copy, since zlib's own result holds on to a larger block.
  const bytes = gzipped.get(payload) ?? Buffer.copyBytesFrom(gzipSync(payload, FASTEST));
  gzipped.set(payload, bytes);
  return bytes;
}

export async function compressReplies(app: FastifyInstance): Promise<void> {
  // A snapshot or a page is compressed on the spot in a fraction of the time that a trip to the thread pool takes.
  app.addHook('onSend', async ({ headers }, reply, payload) => {
    if (typeof payload !== 'string' && !Buffer.isBuffer(payload)) return payload;
    if (payload.length < WORTH_COMPRESSING || payload.length >= WORTH_A_THREAD) return payload;
    if (!TAKES_GZIP.test(headers['accept-encoding'] ?? '')) return payload;
    reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    return typeof payload === 'string' ? gzipSync(payload, FASTEST) : gzipOnce(payload);
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: WORTH_A_THREAD,
    zlibOptions: FASTEST,
    globalDecompression: false,
  });
}
