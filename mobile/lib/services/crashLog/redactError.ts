const ERROR_NAME = /^\w*(Error|Exception)$/;
const FRAME = /^\s+at [\w$.<>? ]+ \((native|(address at )?\S+:\d+:\d+)\)$/;

/**
 * A copy that holds only the error's class and the code that it came through.
 * The message goes whole: no pattern could tell a name or a note inside it.
 */
export function redactError(thrown: unknown): Error {
  const source = thrown instanceof Error ? thrown : null;
  const name = source && ERROR_NAME.test(source.name) ? source.name : 'Error';
  // The stack opens with the message, whose lines could pass for frames.
  const frames = (source?.stack ?? '')
    .replace(source?.message ?? '', '')
    .split('\n')
    .filter((line) => FRAME.test(line));

  const copy = new Error(name);
  copy.name = name;
  copy.stack = [name, ...frames].join('\n');
  return copy;
}
