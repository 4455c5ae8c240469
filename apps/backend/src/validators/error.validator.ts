import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'payload_too_large',
    'not_found',
    'unauthorized',
    'rate_limited',
    'internal_error',
    'service_unavailable',
    'invalid_code',
    'mail_failed',
    'invalid_passkey',
    'invalid_purchase',
    'store_not_connected',
    'premium_required',
    'habit_limit_reached',
    'quota_exceeded',
    'clock_mismatch',
    'no_food_found',
    'scanner_busy',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
