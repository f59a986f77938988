import { html } from '@tezgah/domain';
import { t } from '../i18n';
import type { PrintableDocument } from '../platform/printer';
import { createA4Document } from './a4Document';
import { toIntakeReceiptView, type IntakeReceiptSource } from './intakeReceipt.view';
import { toCustomerParty, toDeviceParty } from './parties';
import {
  renderFacts,
  renderFooter,
  renderHeading,
  renderParagraphs,
  renderParties,
  renderSection,
  renderSignatures,
} from './parts';
import { renderQrCode } from './qrCode';
import { renderSignature } from './signature';

export function createA4IntakeReceipt(source: IntakeReceiptSource): PrintableDocument {
  const { order, business, signaturePath } = source;
  const { title, code, qrText, headerFacts, agreementFacts, terms } = toIntakeReceiptView(source);
  const trackingHint = html`<p>${t('documents.intakeReceipt.trackingHint')}</p>
    <p class="muted">${order.trackingUrl}</p>`;
  const tracking = html`<section class="tracking">
    ${renderQrCode(qrText)}
    <div>
      ${renderHeading(t('workOrders.code'))}
      <p class="code">${code}</p>
      ${order.trackingUrl && trackingHint}
    </div>
  </section>`;
  const signatures = renderSignatures([
    { role: t('documents.intakeReceipt.shopSignature'), name: business.name },
    {
      role: t('documents.intakeReceipt.customerSignature'),
      name: order.customer.name,
      drawing: signaturePath && renderSignature(signaturePath),
    },
  ]);
  return createA4Document({
    business,
    title,
    reference: code,
    facts: headerFacts,
    content: [
      renderParties([
        toCustomerParty(order.customer),
        toDeviceParty(order.device, order.accessories),
      ]),
      renderSection(t('documents.serviceReport.fault'), renderParagraphs(order.fault)),
      agreementFacts.length > 0 &&
        renderSection(t('documents.intakeReceipt.agreement'), renderFacts(agreementFacts)),
      tracking,
      terms && renderSection(t('documents.intakeReceipt.terms'), renderParagraphs(terms)),
      renderFooter(t('documents.notInvoice'), signatures),
    ],
  });
}
