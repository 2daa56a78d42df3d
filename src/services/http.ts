/**
 * Makes one request, and gives `read` until the deadline to take what it wants from the reply.
 * Whatever is left unread is dropped with the connection.
 */
export async function request<T>(
  url: string,
  { timeoutMs, ...init }: Pick<RequestInit, 'method' | 'headers' | 'body'> & { timeoutMs: number },
  read: (response: Response) => T | Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const deadline = setTimeout(() => controller.abort(), timeoutMs);
  const signal = controller.signal as RequestInit['signal'];
  try {
    return await read(await fetch(url, { ...init, credentials: 'omit', signal }));
  } finally {
    clearTimeout(deadline);
    controller.abort();
  }
}

export const endpoint = (backendUrl: string, path: string): string =>
  backendUrl.replace(/\/*$/, path);
