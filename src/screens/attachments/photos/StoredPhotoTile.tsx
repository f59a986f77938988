import type { Attachment } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../../components/feedback';
import { t } from '../../../i18n';
import { formatDateTime, joinParts } from '../../../i18n/format';
import { usePhotoUriQuery } from '../../../store/endpoints/attachment.endpoints';
import { useShop } from '../../../store/shopContext';
import { useConfirmedSave } from '../../useConfirmedSave';
import { PhotoTile } from './PhotoTile';

interface StoredPhotoTileProps {
  photo: Attachment;
  index: number;
  isRemovable: boolean;
}

export function StoredPhotoTile({ photo, index, isRemovable }: StoredPhotoTileProps): ReactNode {
  const { getMemberName } = useShop();
  const confirmAndSave = useConfirmedSave();
  const uriQuery = usePhotoUriQuery(photo.id);

  function removePhoto(): void {
    confirmAndSave({
      title: t('attachments.photos.removal.title'),
      message: t('attachments.photos.removal.message'),
      confirmLabel: t('attachments.photos.removal.confirm'),
      draft: { name: 'removeAttachment', input: { id: photo.id } },
      successMessage: t('attachments.photos.removal.done'),
    });
  }

  return (
    <PhotoTile
      index={index}
      uri={uriQuery.data}
      caption={joinParts(formatDateTime(photo.at), getMemberName(photo.memberId))}
      errorState={uriQuery.error && <QueryFallback query={uriQuery} />}
      onRemove={isRemovable ? removePhoto : undefined}
    />
  );
}
