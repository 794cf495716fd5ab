import * as v from 'valibot';

import { failure, messageOf, success, type Result } from '@/model/result';

/** The version of every stored record and every file that this app writes. */
export const FORMAT_VERSION = 1;

export type ReadFailure = 'corrupt' | 'newer';

export function parseJson(text: string): Result<unknown, 'corrupt'> {
  try {
    return success(JSON.parse(text));
  } catch (error) {
    return failure(
      'corrupt',
      `It is cut short, or is not JSON (${messageOf(error).slice(0, 120)}).`,
    );
  }
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const field = v.getDotPath(issue)?.replace(/\.(\d+)/g, '[$1]');
  if (!field) return issue.message;
  if (issue.input === undefined) return `${field} is missing.`;
  if (issue.message.startsWith('Invalid')) return `${field} is not of the expected kind.`;
  const found =
    typeof issue.input === 'object' ? '' : `, not ${JSON.stringify(issue.input).slice(0, 40)}`;
  return `${field} ${issue.message}${found}.`;
}

/** The version is read first: a newer record may break today's rules and still be sound. */
export function readVersioned<Schema extends v.GenericSchema>(
  schema: Schema,
  record: unknown,
): Result<v.InferOutput<Schema>, ReadFailure> {
  if (!isObject(record)) return failure('corrupt', 'It does not hold a Sight Marks record.');
  const { version = FORMAT_VERSION } = record;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return failure('newer', 'A newer version of Sight Marks wrote it. Update the app to open it.');
  }
  if (version !== FORMAT_VERSION) return failure('corrupt', `version must be ${FORMAT_VERSION}.`);
  const parsed = v.safeParse(schema, record, { abortEarly: true });
  return parsed.success
    ? success(parsed.output)
    : failure('corrupt', describeIssue(parsed.issues[0]));
}
