import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { morningLookJob } from './morningLook';

export async function addAlerts(_app: FastifyInstance, context: Context): Promise<void> {
  context.jobs.add(morningLookJob(context));
}
