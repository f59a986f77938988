import { useAction } from '../../components/feedback';
import { createDocument, type DocumentKind } from '../../documents/createDocument';
import { usePlatform } from '../../platform/adapters';
import { useServices } from '../../store/hooks';
import { requireWorkspace } from '../../store/services';
import { useShop } from '../../store/shopContext';

/**
 * Returns the press handler that shares the PDF of the work order, sale or customer `id`, and
 * whether it is running.
 */
export function useShareDocument(
  kind: DocumentKind,
  id: string,
): [shareDocument: () => void, isSharing: boolean] {
  const services = useServices();
  const shop = useShop();
  const { printer } = usePlatform();

  return useAction(async () => {
    const { database } = requireWorkspace(services);
    await printer.sharePdf(
      await database.read((executor) => createDocument(executor, kind, id, shop)),
    );
  });
}
