import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { WEB_BUILD } from './http/webBuild';
import { OperatorError } from './operatorError';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;
const PLAID_ENVS = ['sandbox', 'production'] as const;
const SIGN_UPS = ['open', 'invite'] as const;
const WEB = ['http:', 'https:'];
const SHORTEST_KEY = 32;

export interface PlaidSettings {
  clientId: string;
  secret: string;
  env: (typeof PLAID_ENVS)[number];
  baseUrl?: string;
  redirectUri?: string;
}

export interface ServerSettings {
  host: string;
  port: number;
  /** With no slash at its end. */
  publicUrl: string;
  /** Null keeps the database and the key in memory. */
  dataDir: string | null;
  databaseUrl?: string;
  encryptionKey?: string;
  /** Absent while the practice bank serves. */
  plaid?: PlaidSettings;
  signUps: (typeof SIGN_UPS)[number];
  contactEmail: string | null;
  /** The addresses of the proxies in front, whose word on a visitor's address is taken. */
  trustProxy: false | string[];
  logLevel: (typeof LOG_LEVELS)[number];
  webDir: string;
  perMinute: { signUps: number; memberRequests: number; visitorRequests: number };
}

type Variables = Record<string, string | undefined>;

export function readEnvironment(variables: Variables): ServerSettings {
  const read = readerOf(variables);
  const host = read.text('HOST') ?? '127.0.0.1';
  const port = read.whole('PORT', 65_535) ?? 4000;
  const encryptionKey = read.text('ENCRYPTION_KEY');
  if (encryptionKey && encryptionKey.length < SHORTEST_KEY) {
    throw wrong('ENCRYPTION_KEY', `at least ${SHORTEST_KEY} characters. Make one with: openssl rand -hex 32`);
  }
  const contactEmail = read.text('CONTACT_EMAIL') ?? null;
  if (contactEmail && !/^[^\s@]+@[^\s@]+$/.test(contactEmail)) throw wrong('CONTACT_EMAIL', 'an email address.');
  const plaid = plaidSettings(read);
  return {
    host,
    port,
    publicUrl: read.url('PUBLIC_URL', WEB)?.replace(/\/+$/, '') ?? localUrl(host, port),
    dataDir: resolve(read.text('DATA_DIR') ?? '.data'),
    databaseUrl: read.url('DATABASE_URL', ['postgres:', 'postgresql:']),
    encryptionKey,
    plaid,
    // In production the operator pays for every bank that anyone links.
    signUps: read.choice('SIGNUPS', SIGN_UPS) ?? (plaid?.env === 'production' ? 'invite' : 'open'),
    contactEmail,
    trustProxy: trustedProxies(read.text('TRUST_PROXY') ?? 'loopback'),
    logLevel: read.choice('LOG_LEVEL', LOG_LEVELS) ?? 'info',
    webDir: resolve(read.text('WEB_DIR') ?? WEB_BUILD),
    perMinute: {
      signUps: read.whole('SIGN_UPS_PER_MINUTE') ?? 20,
      memberRequests: read.whole('MEMBER_REQUESTS_PER_MINUTE') ?? 6000,
      visitorRequests: read.whole('VISITOR_REQUESTS_PER_MINUTE') ?? 600,
    },
  };
}

export function localUrl(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${isIP(reachable) === 6 ? `[${reachable}]` : reachable}:${port}`;
}

// The value is never repeated, since it may hold a password.
const wrong = (name: string, wanted: string): OperatorError => new OperatorError(`${name} must be ${wanted}`);

function readerOf(variables: Variables) {
  const text = (name: string): string | undefined => variables[name]?.trim() || undefined;
  return {
    text,
    whole(name: string, most = 1_000_000_000): number | undefined {
      const value = text(name);
      if (value === undefined) return undefined;
      if (/^\d+$/.test(value) && Number(value) >= 1 && Number(value) <= most) return Number(value);
      throw wrong(name, `a whole number from 1 to ${most}.`);
    },
    choice<Choice extends string>(name: string, choices: readonly Choice[]): Choice | undefined {
      const value = text(name)?.toLowerCase();
      const choice = choices.find((each) => each === value);
      if (value && !choice) throw wrong(name, `one of: ${choices.join(', ')}.`);
      return choice;
    },
    url(name: string, protocols: string[]): string | undefined {
      const value = text(name);
      if (!value || (URL.canParse(value) && protocols.includes(new URL(value).protocol))) return value;
      throw wrong(name, `an address that starts with ${protocols.map((each) => `${each}//`).join(' or ')}`);
    },
  };
}

function plaidSettings(read: ReturnType<typeof readerOf>): PlaidSettings | undefined {
  const clientId = read.text('PLAID_CLIENT_ID');
  const secret = read.text('PLAID_SECRET');
  const env = read.choice('PLAID_ENV', PLAID_ENVS);
  if (!clientId && !secret) return undefined;
  if (!clientId) throw wrong('PLAID_CLIENT_ID', 'set when PLAID_SECRET is.');
  if (!secret) throw wrong('PLAID_SECRET', 'set when PLAID_CLIENT_ID is.');
  if (!env) throw wrong('PLAID_ENV', `set to ${PLAID_ENVS.join(' or ')} when the Plaid keys are.`);
  const baseUrl = read.url('PLAID_BASE_URL', WEB);
  return { clientId, secret, env, baseUrl, redirectUri: read.url('PLAID_REDIRECT_URI', WEB) };
}

function trustedProxies(value: string): ServerSettings['trustProxy'] {
  if (value === 'false') return false;
  const ranges = value.split(',').map((range) => range.trim());
  if (ranges.every((range) => range === 'loopback' || isAddressRange(range))) return ranges;
  throw wrong('TRUST_PROXY', 'loopback, false, or the addresses or ranges of your proxies with commas between.');
}

function isAddressRange(range: string): boolean {
  const [, address = '', prefix = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(range) ?? [];
  return isIP(address) > 0 && Number(prefix) >= 1 && Number(prefix) <= (isIP(address) === 4 ? 32 : 128);
}
