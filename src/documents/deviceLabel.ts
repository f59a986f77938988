import { getWorkOrderCode, html, toShopDay } from '@tezgah/domain';
import type { WorkOrderAggregate } from '../database/queries/workOrderDetail.queries';
import { t } from '../i18n';
import { formatDay, formatDeviceName } from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { createPrintableDocument } from './printableDocument';
import { renderQrCode } from './qrCode';

/** 50 × 30 mm, in points. */
const LABEL_SIZE = { width: 142, height: 85 };

const LABEL_STYLES = html`<style>
  @page {
    size: ${LABEL_SIZE.width}pt ${LABEL_SIZE.height}pt;
    margin: 0;
  }
  * {
    margin: 0;
  }
  body {
    padding-right: 6pt;
    font:
      7.5pt/10pt Inter,
      Roboto,
      Helvetica,
      sans-serif;
  }
  header {
    display: grid;
    grid-template-columns: 58pt minmax(0, 1fr);
    align-items: center;
  }
  footer {
    padding-left: 8pt;
  }
  p {
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  h1 {
    font:
      700 17pt/22pt Menlo,
      monospace;
  }
</style>`;

export function createDeviceLabel(order: WorkOrderAggregate): PrintableDocument {
  const code = getWorkOrderCode(order.id);
  return createPrintableDocument({
    name: `${t('documents.orderDocuments.deviceLabel.title')} ${code}`,
    pageSize: LABEL_SIZE,
    pageMargin: 0,
    styles: LABEL_STYLES,
    body: html`<header>
        ${renderQrCode(code)}
        <div>
          <h1>${code}</h1>
          <p>${order.customer.name}</p>
          <p>${formatDay(toShopDay(order.createdAt))}</p>
        </div>
      </header>
      <footer>
        <p><b>${formatDeviceName(order.device)}</b></p>
        <p>${order.fault}</p>
      </footer>`,
  });
}
