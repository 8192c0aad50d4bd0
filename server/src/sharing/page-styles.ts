import { html } from './html.js';

export const PAGE_STYLES = html`<style>
  @font-face {
    font-family: 'Plus Jakarta Sans';
    font-weight: 200 800;
    font-display: swap;
    src: url('/fonts/plus-jakarta-sans.woff2');
  }
  :root {
    color-scheme: light dark;
    --background: #f7f4ef;
    --card: #ffffff;
    --surface: #f7f4ef;
    --border: #ece6dd;
    --text: #1b1712;
    --muted: #6d6153;
    --action: #cf4520;
    --on-action: #ffffff;
    --verified: #166534;
    --verified-surface: #e8f5ec;
    --event: #4338ca;
    --event-surface: #eeedfd;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0e0f11;
      --card: #1d2026;
      --surface: #2a2e35;
      --border: #2a2e35;
      --text: #f4f5f7;
      --muted: #b3b9c4;
      --action: #ff8b5e;
      --on-action: #0e0f11;
      --verified: #7ee2a8;
      --verified-surface: #12301f;
      --event: #b4b0ff;
      --event-surface: #26244f;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    max-width: 480px;
    margin: 0 auto;
    padding: 0 16px 24px;
    background: var(--background);
    color: var(--text);
    font:
      1rem/1.5 'Plus Jakarta Sans',
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 20px 4px;
    font-size: 1.2rem;
    font-weight: 800;
  }
  header svg {
    color: var(--action);
  }
  main {
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 26px;
    background: var(--card);
  }
  section {
    display: grid;
    gap: 12px;
    justify-items: start;
    padding: 20px;
  }
  h1 {
    font-size: 1.6rem;
    font-weight: 800;
    line-height: 1.2;
    letter-spacing: -0.02em;
  }
  audio {
    width: 100%;
  }
  dl {
    display: grid;
    gap: 8px;
    width: 100%;
  }
  dl div {
    padding: 10px 14px;
    border-radius: 16px;
    background: var(--surface);
  }
  dt,
  footer,
  .muted {
    color: var(--muted);
    font-size: 0.875rem;
  }
  dd {
    font-weight: 700;
  }
  footer {
    padding: 16px;
    text-align: center;
  }
  .media {
    display: block;
    width: 100%;
    max-height: 55vh;
    object-fit: cover;
    background: var(--surface);
  }
  video.media {
    object-fit: contain;
  }
  .avatar {
    width: 72px;
    height: 72px;
    border-radius: 50%;
    object-fit: cover;
  }
  .text {
    white-space: pre-line;
  }
  .badge {
    padding: 4px 12px;
    border-radius: 999px;
    background: var(--surface);
    color: var(--muted);
    font-size: 0.8rem;
    font-weight: 700;
  }
  .badge.verified {
    background: var(--verified-surface);
    color: var(--verified);
  }
  .badge.upcoming,
  .badge.ongoing {
    background: var(--event-surface);
    color: var(--event);
  }
  .badge.live {
    background: #e11d48;
    color: #ffffff;
  }
  .grid {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 4px;
    width: 100%;
  }
  .grid img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    border-radius: 12px;
    object-fit: cover;
  }
  .button {
    position: sticky;
    bottom: 16px;
    display: block;
    margin-top: 16px;
    padding: 13px;
    border-radius: 16px;
    background: var(--action);
    color: var(--on-action);
    font-weight: 700;
    text-align: center;
    text-decoration: none;
  }
  .button:active {
    opacity: 0.8;
  }
</style>`;
