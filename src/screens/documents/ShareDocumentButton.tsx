import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/common';
import type { DocumentKind } from '../../documents/createDocument';
import { t } from '../../i18n';
import { useShareDocument } from './useShareDocument';

export function ShareDocumentButton({ kind, id }: { kind: DocumentKind; id: string }): ReactNode {
  const [shareDocument, isSharing] = useShareDocument(kind, id);
  return (
    <IconButton
      icon={Share2}
      label={t(`documents.${kind}.share`)}
      isDisabled={isSharing}
      onPress={shareDocument}
    />
  );
}
