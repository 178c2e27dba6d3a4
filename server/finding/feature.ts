import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export async function addFinding(_app: FastifyInstance, _context: Context): Promise<void> {}
