import { join } from 'node:path';

/** This file and the server's bundle are both two folders below the package's root. */
export const WEB_BUILD = join(__dirname, '../../dist/web');

/** Such a file never changes. */
export const HASHED_NAME = /[.-][0-9a-f]{32}\b/;
