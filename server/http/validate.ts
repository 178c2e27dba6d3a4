import { type AnySchema, ArraySchema, type InferType, ObjectSchema, ValidationError } from 'yup';
import type { SchemaContext } from '../../core/fields';
import { LIMITS_OF_USE } from '../../core/limits';
import { invalid, unreadable } from './refusals';

const WRONG_VALUE = 'This isn’t a value we can use.';
const WITHIN_A_FIELD = /[.[].*/;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The known fields of a body or query, checked with nothing coerced. A refusal names each field at fault. */
export function validate<Schema extends AnySchema>(
  schema: Schema,
  input: unknown = {},
  context?: SchemaContext,
): InferType<Schema> {
  if (!isRecord(input)) throw unreadable('We couldn’t read that request. Send it as a JSON object.');
  const options = { strict: true, abortEarly: false, disableStackTrace: true, context };
  try {
    return schema.validateSync(knownPart(schema, input), options);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: Record<string, string> = {};
    for (const { path = '', message } of error.inner) {
      // yup's own messages start with the path and repeat the value.
      fields[path.replace(WITHIN_A_FIELD, '')] ??= message.startsWith(path) ? WRONG_VALUE : message;
    }
    throw invalid(fields);
  }
}

/** Drops what the schema does not name, so that neither odd keys nor great depth or length reach yup. */
function knownPart(schema: unknown, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    if (!(schema instanceof ArraySchema)) return [];
    return value.slice(0, LIMITS_OF_USE.idsPerReview + 1).map((item) => knownPart(schema.innerType, item));
  }
  const fields = schema instanceof ObjectSchema ? Object.entries(schema.fields) : [];
  const given = value as Record<string, unknown>;
  return Object.fromEntries(
    fields.filter(([name]) => given[name] !== undefined).map(([name, field]) => [name, knownPart(field, given[name])]),
  );
}
