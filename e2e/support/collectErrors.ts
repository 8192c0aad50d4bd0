import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/** Chromium logs every refused or failed request. The app handles those, except for a server fault. */
function isHandledRequestFailure(message: ConsoleMessage): boolean {
  const text = message.text();
  const isPreviewAsset = message
    .location()
    .url.startsWith(`${process.env.E2E_PREVIEW_URL ?? ''}/`);
  const isRequestFailure =
    text.startsWith('Failed to load resource') && !isPreviewAsset;
  return (
    (isRequestFailure && !text.includes('status of 500')) ||
    text.startsWith('WebSocket connection to')
  );
}

/** Appends each uncaught exception and console error of `context` to `errors`. */
export function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', webError => {
    errors.push(webError.error().stack ?? webError.error().message);
  });
  context.on('console', message => {
    if (message.type() === 'error' && !isHandledRequestFailure(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
