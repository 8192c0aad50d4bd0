import { type Html, html } from './html.js';
import { PAGE_STYLES } from './page-styles.js';

export interface PageContent {
  title: string;
  description: string;
  imageUrl?: string | null;
  body: Html;
}

export interface PageLinks {
  /** The page's own address, without a query. */
  canonicalUrl: string;
  appUrl: string;
}

const LOGO = html`<svg
  width="26"
  height="26"
  viewBox="0 0 24 24"
  aria-hidden="true"
>
  <path
    fill="currentColor"
    fill-rule="evenodd"
    d="M12 1a9 9 0 0 0-9 9c0 6 9 13 9 13s9-7 9-13a9 9 0 0 0-9-9Zm0 5.5a3.5 3.5 0 1 1 0 7 3.5 3.5 0 0 1 0-7Z"
  />
</svg>`;

export function renderPage(
  { title, description, imageUrl, body }: PageContent,
  { canonicalUrl, appUrl }: PageLinks,
): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Hereabouts</title>
        <meta name="description" content="${description}" />
        <meta property="og:site_name" content="Hereabouts" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta property="og:url" content="${canonicalUrl}" />
        ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
        <meta
          name="twitter:card"
          content="${imageUrl ? 'summary_large_image' : 'summary'}"
        />
        ${PAGE_STYLES}
      </head>
      <body>
        <header>${LOGO} Hereabouts</header>
        <main>${body}</main>
        <a class="button" href="${appUrl}">Open in the app</a>
        <footer>
          Photos, voice notes and live video, pinned where they happened.
        </footer>
      </body>
    </html>`.markup;
}
