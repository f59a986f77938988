import { html, type BusinessDetails, type Html, type HtmlContent } from '@tezgah/domain';
import { t } from '../i18n';
import { formatPhone, joinParts } from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { A4_MARGIN, A4_SIZE, A4_STYLES } from './a4Styles';
import { formatAddress, formatTaxIdLabel } from './parties';
import { renderFacts, type Fact } from './parts';
import { createPrintableDocument } from './printableDocument';

interface A4Document {
  business: Omit<BusinessDetails, 'invoicePrefix'>;
  title: string;
  /** Follows the title in the file's name: a number, a name or a range of days. */
  reference: string;
  /** Shown under the title: the number and the dates. */
  facts: Fact[];
  /** Shown at the right end of the letterhead. */
  qrCode?: Html;
  content: HtmlContent;
}

function renderLetterhead({ business, title, facts, qrCode }: A4Document): Html {
  const taxDetails = joinParts(
    t('documents.taxOfficeName', { name: business.taxOffice }),
    `${formatTaxIdLabel(business.taxId)}: ${business.taxId}`,
  );
  return html`<header class="letterhead">
    <div class="shop">
      <p class="shop-name">${business.name}</p>
      <p>${formatAddress(business)}</p>
      <p>${business.phone && formatPhone(business.phone)}</p>
      <p class="muted">${taxDetails}</p>
    </div>
    <div class="heading">
      <h1>${title}</h1>
      ${renderFacts(facts)}
    </div>
    ${qrCode}
  </header>`;
}

/** Lays `content` out on A4 pages under the shop's letterhead. */
export function createA4Document(source: A4Document): PrintableDocument {
  return createPrintableDocument({
    name: `${source.title} ${source.reference}`,
    styles: A4_STYLES,
    body: [renderLetterhead(source), source.content],
    pageSize: A4_SIZE,
    pageMargin: A4_MARGIN,
  });
}
