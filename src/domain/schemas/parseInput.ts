import { z } from 'zod';

import { DomainError } from '../errors';

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: z.input<Schema>): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new DomainError('invalid_input', z.prettifyError(result.error));
  }
  return result.data;
}
