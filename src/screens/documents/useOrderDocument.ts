import { decodeSignature } from '@tezgah/domain';
import { useAction, useToast } from '../../components/feedback';
import { listAttachments } from '../../database/queries/attachment.queries';
import type { WorkOrderAggregate } from '../../database/queries/workOrderDetail.queries';
import { createDeviceLabel } from '../../documents/deviceLabel';
import { createA4IntakeReceipt } from '../../documents/intakeReceipt';
import { createThermalIntakeReceipt } from '../../documents/thermalIntakeReceipt';
import { AppError } from '../../errors';
import { t } from '../../i18n';
import { usePlatform } from '../../platform/adapters';
import type { PrintableDocument, Printer } from '../../platform/printer';
import { useServices } from '../../store/hooks';
import { requireWorkspace } from '../../store/services';
import { useShop } from '../../store/shopContext';

export const ORDER_DOCUMENT_KINDS = ['thermalReceipt', 'a4Receipt', 'deviceLabel'] as const;
export type OrderDocumentKind = (typeof ORDER_DOCUMENT_KINDS)[number];

/** Returns the press handler that prints or shares an intake document of `order`. */
export function useOrderDocument(
  order: WorkOrderAggregate,
): (kind: OrderDocumentKind, printerMethod: keyof Printer) => void {
  const services = useServices();
  const { business } = useShop();
  const { printer } = usePlatform();
  const showToast = useToast();

  /** Another phone's signature that cannot be downloaded does not hold the receipt up. */
  async function loadSignaturePath(): Promise<string | null> {
    const workspace = requireWorkspace(services);
    const attachments = await workspace.database.read((executor) =>
      listAttachments(executor, order.id),
    );
    const signature = attachments.find(({ kind }) => kind === 'signature');
    if (!signature) return null;
    try {
      return decodeSignature(await workspace.loadFile(signature.id));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      showToast(t('documents.intakeReceipt.signatureUnavailable'), 'error');
      return null;
    }
  }

  async function createOrderDocument(kind: OrderDocumentKind): Promise<PrintableDocument> {
    if (kind === 'deviceLabel') return createDeviceLabel(order);
    const source = { order, business, signaturePath: await loadSignaturePath() };
    return kind === 'a4Receipt'
      ? createA4IntakeReceipt(source)
      : createThermalIntakeReceipt(source);
  }

  const [outputDocument] = useAction(
    async (kind: OrderDocumentKind, printerMethod: keyof Printer) =>
      printer[printerMethod](await createOrderDocument(kind)),
  );
  return outputDocument;
}
