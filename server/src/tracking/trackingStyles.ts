import { html } from '@tezgah/domain';

/** The colours are those of the app's themes. */
export const TRACKING_STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --background: #fef7ed;
    --surface: #ffffff;
    --track: #f5ebdc;
    --border: #e7d9c2;
    --text: #1c1917;
    --muted: #6b645f;
    --accent: #b45309;
    --on-accent: #ffffff;
    --success: #046c4e;
    --danger: #b91c1c;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0f172a;
      --surface: #1e293b;
      --track: #334155;
      --border: #334155;
      --text: #f1f5f9;
      --muted: #94a3b8;
      --accent: #fb923c;
      --on-accent: #0f172a;
      --success: #34d399;
      --danger: #fca5a5;
    }
  }
  .accent {
    --tone: var(--accent);
  }
  .success {
    --tone: var(--success);
  }
  .danger {
    --tone: var(--danger);
  }

  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    background: var(--background);
    color: var(--text);
    font:
      16px/1.5 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  main {
    display: grid;
    gap: 12px;
    max-width: 460px;
    margin: auto;
    padding: 24px 16px;
  }
  h1 {
    color: var(--tone);
    font-size: 28px;
    line-height: 1.25;
    letter-spacing: -0.5px;
  }
  small,
  dt,
  address {
    color: var(--muted);
    font-size: 14px;
    font-style: normal;
    font-weight: 400;
  }
  address {
    text-align: center;
  }
  a {
    padding: 13px;
    border-radius: 12px;
    background: var(--accent);
    color: var(--on-accent);
    font-weight: 600;
    text-align: center;
    text-decoration: none;
  }

  .card {
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
  }
  .notice {
    display: grid;
    gap: 8px;
    margin-top: 20vh;
    padding: 24px;
  }
  .shop {
    font-size: 22px;
    font-weight: 700;
    line-height: 1.25;
  }
  .device {
    display: flex;
    align-items: start;
    justify-content: space-between;
    gap: 12px;
    margin-bottom: 12px;
    font-weight: 600;
  }
  .code {
    flex: none;
    padding: 2px 10px;
    border-radius: 999px;
    background: var(--track);
    font-size: 14px;
    letter-spacing: 1px;
  }

  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 12px;
  }
  dl > div {
    flex: 1;
  }
  dd {
    font-size: 18px;
    font-weight: 700;
    white-space: nowrap;
  }

  ol {
    margin-top: 16px;
    padding: 8px 0 0;
    border-top: 1px solid var(--border);
  }
  li {
    position: relative;
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 44px;
    padding-left: 32px;
  }
  li::before,
  li + li::after {
    content: '';
    position: absolute;
  }
  li::before {
    left: 4px;
    width: 10px;
    height: 10px;
    border: 2px solid var(--tone);
    border-radius: 50%;
    background: var(--tone);
  }
  li + li::after {
    top: -15px;
    left: 10px;
    width: 2px;
    height: 30px;
    background: var(--tone);
  }
  .current {
    font-weight: 700;
  }
  .current::before {
    box-shadow: 0 0 0 5px color-mix(in srgb, var(--tone) 22%, transparent);
  }
  .upcoming {
    --tone: var(--border);
    color: var(--muted);
  }
  .upcoming::before {
    background: none;
  }
</style>`;
