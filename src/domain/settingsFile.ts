import * as v from 'valibot';

/** Validates the contents of a settings file. The error names every missing or invalid setting. */
export function parseSettingsFile<Settings>(
  fileName: string,
  schema: v.GenericSchema<unknown, Settings>,
  contents: unknown,
): Settings {
  const result = v.safeParse(schema, contents);
  if (result.success) return result.output;
  const lines = result.issues.map(
    (issue) => `${v.getDotPath(issue) ?? '(root)'}: ${issue.message}`,
  );
  throw new Error(`Invalid settings in ${fileName}:\n${lines.join('\n')}`);
}

function isRegExpSource(source: string): boolean {
  try {
    new RegExp(source, 'u');
    return true;
  } catch {
    return false;
  }
}

export const nonEmptyTextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('Must not be empty'));

export const regExpSourceSchema = v.pipe(
  v.string(),
  v.nonEmpty('Must not be empty'),
  v.check(isRegExpSource, ({ received }) => `${received} is not a valid regular expression`),
);
