import { join } from 'node:path';

/** This file and the server's bundle are both two folders below the package's root. */
export const WEB_BUILD = join(__dirname, '../../dist/web');
