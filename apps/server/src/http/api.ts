import { idSchema } from '@baton/domain';
import {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { type ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { type Config } from '../config';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Caller {
  userId: string;
  deviceId: string;
  timeZone: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every API route that is not `isPublic`. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

export const idParams = z.object({ id: idSchema });

export function linkOrigin(config: Config, request: FastifyRequest): string {
  return config.publicUrl ?? `${request.protocol}://${request.host}`;
}
