import Eye from 'lucide-react-native/icons/eye';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { Icon } from '../../../components/common';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import { joinParts } from '../../../i18n/format';
import { ScreenLockSheet, type ScreenLockProps } from './ScreenLockSheet';

/** Names only the kind of lock; its sheet shows and edits the secret. */
export function ScreenLockRow({ credential, onChange }: ScreenLockProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={LockKeyhole}
        title={t('screenLock.title')}
        subtitle={
          credential
            ? joinParts(t(`screenLock.kinds.${credential.kind}.name`), t('screenLock.reveal'))
            : t('screenLock.hint')
        }
        trailing={credential ? <Icon icon={Eye} color="textMuted" /> : undefined}
        onPress={() => setIsSheetOpen(true)}
        isWriteAction={!credential}
      />
      {isSheetOpen && (
        <ScreenLockSheet
          credential={credential}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
