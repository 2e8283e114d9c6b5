import { join } from 'node:path';

export interface BackendOptions {
  contentFolder: string;
  /** Callers reach the server here, if a proxy or CDN stands in front. */
  publicUrl?: string;
  /** These two are for trying the app against a bad backend. */
  failFeeds?: boolean;
  delayFeedsMs?: number;
}

export function optionsFromEnvironment(): BackendOptions {
  const { CONTENT_DIR, PUBLIC_URL, FEED_FAIL, FEED_DELAY_MS } = process.env;
  return {
    contentFolder: CONTENT_DIR ?? join(__dirname, process.env.IS_BUILD ? 'content' : '../content'),
    publicUrl: PUBLIC_URL,
    failFeeds: FEED_FAIL === '1',
    delayFeedsMs: Number(FEED_DELAY_MS),
  };
}
