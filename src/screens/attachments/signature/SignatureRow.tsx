import Signature from 'lucide-react-native/icons/signature';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import { SignatureImage } from './SignatureImage';
import { SignatureSheet } from './SignatureSheet';

const PREVIEW_SIZE = { width: 72, strokeWidth: 12 };

interface SignatureRowProps {
  isSigned: boolean;
  /** Missing while the file of another phone's signature has not been downloaded. */
  path: string | null | undefined;
  /** Without it the signature is final. */
  onSign?: (path: string) => Promise<void> | void;
}

export function SignatureRow({ isSigned, path, onSign }: SignatureRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Signature}
        title={t('attachments.signature.title')}
        subtitle={t(isSigned ? 'attachments.signature.signed' : 'attachments.signature.hint')}
        trailing={path ? <SignatureImage path={path} {...PREVIEW_SIZE} /> : undefined}
        onPress={onSign && (() => setIsSheetOpen(true))}
        isWriteAction
      />
      {isSheetOpen && onSign && (
        <SignatureSheet onSign={onSign} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
