export interface CrashReport {
  kind: string;
  /** "line:column" in the bundle, innermost first. The release's source map names them. */
  positions: string[];
}

// An error's `name` is free text too, so the kind comes from its class.
const kinds = [TypeError, RangeError, ReferenceError, SyntaxError, URIError, EvalError, Error];

const maxFrames = 30;

/** Only numbers leave the stack, and only from below the message, which can quote a customer. */
function positionsIn({ stack = '', message }: Error): string[] {
  const messageAt = stack.indexOf(message);
  if (messageAt < 0) return [];
  return stack
    .slice(messageAt + message.length)
    .split('\n')
    .slice(1)
    .filter((line) => !line.includes('InternalBytecode'))
    .flatMap((line) => /^ {4}at .*:(\d+:\d+)\)?$/.exec(line)?.[1] ?? [])
    .slice(0, maxFrames);
}

export const crashReport = (error: unknown): CrashReport => ({
  kind: kinds.find((kind) => error instanceof kind)?.name ?? typeof error,
  positions: error instanceof Error ? positionsIn(error) : [],
});
