export type Finding = {
  url: string;
  /** BLOCKED: the server turns programs away, so only a person with a browser can tell. */
  verdict: 'OK' | 'MOVED' | 'BLOCKED' | 'FAILED';
  detail: string;
};

const AT_ONCE = 6;
const BOT_CHECK_STATUSES = [401, 403, 429];

/** Every string in a JSON value that is a web address, each once. */
export function collectLinks(json: unknown): string[] {
  if (typeof json === 'string') return /^https?:\/\/\S+$/.test(json) ? [json] : [];
  if (typeof json !== 'object' || json === null) return [];
  return [...new Set(Object.values(json).flatMap(collectLinks))];
}

/** A page has not moved when the site only adds a query or a final slash. */
function pageOf(url: string): string {
  const { origin, pathname } = new URL(url);
  return origin + pathname.replace(/\/$/, '');
}

function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message || error.name;
}

async function checkLink(url: string, timeoutMs: number): Promise<Finding> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    await response.body?.cancel();
    const detail = `HTTP ${response.status}`;
    if (BOT_CHECK_STATUSES.includes(response.status)) return { url, verdict: 'BLOCKED', detail };
    if (!response.ok) return { url, verdict: 'FAILED', detail };
    if (pageOf(response.url) === pageOf(url)) return { url, verdict: 'OK', detail };
    return { url, verdict: 'MOVED', detail: `now ${response.url}` };
  } catch (error) {
    return { url, verdict: 'FAILED', detail: reasonOf(error) };
  }
}

/** Opens a few links at a time, and yields the findings in the order of `urls`. */
export async function* checkLinks(urls: string[], timeoutMs: number): AsyncGenerator<Finding> {
  for (let start = 0; start < urls.length; start += AT_ONCE) {
    const batch = urls.slice(start, start + AT_ONCE);
    yield* await Promise.all(batch.map(url => checkLink(url, timeoutMs)));
  }
}
