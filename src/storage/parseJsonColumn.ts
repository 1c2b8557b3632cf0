import type {z} from 'zod';

import type {SqlValue} from '@/services/persistence';

/** Returns `null` if `value` is not JSON that matches `schema`, so that one damaged row does not hide the others. */
export function parseJsonColumn<Value>(
  value: SqlValue,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return schema.parse(JSON.parse(String(value)));
  } catch {
    return null;
  }
}
