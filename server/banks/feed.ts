import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export async function chooseProvider({ settings }: Omit<Context, 'provider'>): Promise<Context['provider']> {
  return { name: settings.plaid ? 'plaid' : 'practice' };
}

/** Adds the bank feed's routes and background work. */
export async function addBankFeed(_app: FastifyInstance, _context: Context): Promise<void> {}
