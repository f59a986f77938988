import { html } from '@tezgah/domain';
import { COLORS_BY_SCHEME } from '../theme/tokens';

/** In points. */
export const A4_SIZE = { width: 595, height: 842 };
export const A4_MARGIN = 40;

const colors = COLORS_BY_SCHEME.light;

/** Rules and type carry the design, because many printers and Android omit backgrounds. */
export const A4_STYLES = html`<style>
  @page {
    size: A4;
    margin: ${A4_MARGIN}pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: ${colors.textMuted};
    }
  }
  :root {
    --text: ${colors.textPrimary};
    --muted: ${colors.textMuted};
    --accent: ${colors.primary};
    --thin-rule: 0.5pt solid #d6d3d1;
    --thick-rule: 1pt solid var(--text);
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      9.5pt/1.45 Inter,
      -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    color: var(--text);
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 16pt;
    line-height: 1.2;
    margin-bottom: 4pt;
  }
  h2 {
    margin-bottom: 4pt;
    font-size: 8pt;
    letter-spacing: 0.06em;
    color: var(--accent);
    break-after: avoid;
  }
  section {
    margin-top: 16pt;
  }
  table {
    border-collapse: collapse;
    font: inherit;
  }
  th,
  td {
    padding: 0;
    font-weight: inherit;
    text-align: left;
    vertical-align: top;
  }
  tr,
  footer,
  .columns {
    break-inside: avoid;
  }

  .muted {
    color: var(--muted);
  }
  .number {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .compact {
    white-space: nowrap;
  }
  .columns {
    display: flex;
    gap: 24pt;
  }
  .columns > * {
    flex: 1;
  }

  .letterhead {
    display: flex;
    gap: 24pt;
    padding-bottom: 12pt;
    border-bottom: 2pt solid var(--accent);
  }
  .shop {
    flex: 1;
  }
  .shop-name {
    margin-bottom: 4pt;
    font-size: 16pt;
    font-weight: 700;
    line-height: 1.2;
  }
  .heading {
    flex: none;
    max-width: 50%;
    text-align: right;
  }
  .heading h1 {
    color: var(--accent);
  }
  .heading table {
    margin-left: auto;
  }
  .heading td {
    text-align: right;
    font-weight: 600;
  }
  .qr-code {
    display: block;
    flex: none;
    width: 96pt;
    height: 96pt;
  }

  .facts th {
    padding-right: 12pt;
    color: var(--muted);
    white-space: nowrap;
  }
  .party-name {
    margin-bottom: 2pt;
    font-size: 11pt;
    font-weight: 600;
  }

  .grid {
    width: 100%;
  }
  .grid th,
  .grid td {
    padding: 5pt 0 5pt 14pt;
    border-bottom: var(--thin-rule);
  }
  .grid th {
    border-bottom: var(--thick-rule);
    font-size: 8pt;
    font-weight: 600;
  }
  .grid tr > :first-child {
    padding-left: 0;
  }
  .grid .number,
  .grid .compact {
    width: 1%;
  }

  .totals {
    width: 100%;
  }
  .totals th,
  .totals td {
    padding: 2.5pt 0;
  }
  .totals .emphasis > * {
    padding: 5pt 0;
    border-top: var(--thick-rule);
    font-size: 11.5pt;
    font-weight: 700;
  }

  footer {
    break-before: avoid;
  }
  .signature {
    height: 56pt;
    margin-bottom: 4pt;
    border-bottom: 0.5pt solid var(--text);
  }
  .signature svg {
    height: 100%;
  }
  .tracking {
    display: flex;
    align-items: center;
    gap: 8pt;
    padding: 4pt;
    border: var(--thin-rule);
    border-radius: 8pt;
    break-inside: avoid;
  }
  .code {
    font-size: 22pt;
    font-weight: 700;
    letter-spacing: 0.1em;
  }
  .notice {
    margin-top: 16pt;
    font-size: 8pt;
    color: var(--muted);
  }
</style>`;
