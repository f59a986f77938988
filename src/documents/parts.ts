import { html, type Html, type HtmlContent } from '@tezgah/domain';
import { toUpperCase } from '../i18n/format';

/** A fact with no value is left out. */
export interface Fact {
  label: string;
  value: string | null | undefined | false;
}

export interface Party {
  title: string;
  name: string;
  facts: Fact[];
}

export interface TableColumn<Row> {
  header: string;
  /** `text` wraps and takes the free width; `compact` does not wrap; `number` aligns right. */
  kind: 'text' | 'compact' | 'number';
  renderCell: (row: Row, index: number) => HtmlContent;
}

export interface TotalRow {
  label: string;
  value: string;
  style?: 'muted' | 'emphasis';
}

export function renderHeading(title: string): Html {
  return html`<h2>${toUpperCase(title)}</h2>`;
}

export function renderSection(title: string, content: HtmlContent): Html {
  return html`<section>${renderHeading(title)}${content}</section>`;
}

/** Renders a user's text with its line breaks. */
export function renderParagraphs(text: string): Html[] {
  return text.split('\n').map((line) => html`<p>${line}</p>`);
}

export function renderFacts(facts: Fact[]): Html {
  const rows = facts.map(
    ({ label, value }) =>
      value &&
      html`<tr>
        <th>${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

/** Renders `parties` side by side. */
export function renderParties(parties: Party[]): Html {
  const columns = parties.map(
    ({ title, name, facts }) =>
      html`<div>
        ${renderHeading(title)}
        <p class="party-name">${name}</p>
        ${renderFacts(facts)}
      </div>`,
  );
  return html`<section class="columns">${columns}</section>`;
}

/** Renders a table that breaks between rows and repeats its header on each page. */
export function renderTable<Row>(columns: TableColumn<Row>[], rows: readonly Row[]): Html {
  const headerCells = columns.map(({ header, kind }) => html`<th class="${kind}">${header}</th>`);
  const bodyRows = rows.map((row, index) => {
    const cells = columns.map(
      ({ kind, renderCell }) => html`<td class="${kind}">${renderCell(row, index)}</td>`,
    );
    return html`<tr>
      ${cells}
    </tr>`;
  });
  return html`<table class="grid">
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

/** Renders `rows` on the right and `aside` on the left, and keeps both on one page. */
export function renderTotals(rows: TotalRow[], aside?: HtmlContent): Html {
  const tableRows = rows.map(
    ({ label, value, style }) =>
      html`<tr class="${style}">
        <th>${label}</th>
        <td class="number">${value}</td>
      </tr>`,
  );
  return html`<section class="columns">
    <div>${aside}</div>
    <div>
      <table class="totals">
        ${tableRows}
      </table>
    </div>
  </section>`;
}

/** `drawing` is a signature that was given on the screen. */
export function renderSignatures(
  signers: { role: string; name: string; drawing?: HtmlContent }[],
): Html {
  const columns = signers.map(
    ({ role, name, drawing }) =>
      html`<div>
        <div class="signature">${drawing}</div>
        <p class="muted">${role}</p>
        <p>${name}</p>
      </div>`,
  );
  return html`<section class="columns">${columns}</section>`;
}

/** Ends a document with `signatures` above the small print `notice`, both on one page. */
export function renderFooter(notice: string, signatures?: Html): Html {
  return html`<footer>
    ${signatures}
    <p class="notice">${notice}</p>
  </footer>`;
}
