import { skipToken } from '@reduxjs/toolkit/query';
import { encodeSignature, isOpenStatus } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { Card, DividedList } from '../../../components/common';
import {
  useAttachmentsQuery,
  useScreenLockQuery,
  useSignaturePathQuery,
} from '../../../store/endpoints/attachment.endpoints';
import { useSaveMutations } from '../../../store/hooks';
import { PhotosRow } from '../../attachments/photos/PhotosRow';
import { StoredPhotoTile } from '../../attachments/photos/StoredPhotoTile';
import { SignatureRow } from '../../attachments/signature/SignatureRow';
import { useSaveAttachments } from '../../attachments/useSaveAttachments';
import type { OrderProps } from '../orderProps';
import { ScreenLockRow } from '../screenLock/ScreenLockRow';

/** The device's photos and screen lock, and the customer's signature. */
export function ConditionCard({ order }: OrderProps): ReactNode {
  const workOrderId = order.id;
  const isOpen = isOpenStatus(order.status);
  const saveMutations = useSaveMutations();
  const saveAttachments = useSaveAttachments();
  const { data: attachments = [] } = useAttachmentsQuery(workOrderId);
  const { data: credential = null } = useScreenLockQuery(workOrderId);
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const signature = attachments.find(({ kind }) => kind === 'signature');
  const signaturePath = useSignaturePathQuery(signature?.id ?? skipToken).currentData;

  function saveSignature(path: string): Promise<void> {
    return saveAttachments([{ workOrderId, kind: 'signature', bytes: encodeSignature(path) }]);
  }

  return (
    <Card isFlush>
      <DividedList>
        <PhotosRow onPhoto={(bytes) => saveAttachments([{ workOrderId, kind: 'photo', bytes }])}>
          {photos.map((photo, index) => (
            <StoredPhotoTile key={photo.id} photo={photo} index={index} isRemovable={isOpen} />
          ))}
        </PhotosRow>
        {isOpen && (
          <ScreenLockRow
            credential={credential}
            onChange={(newCredential) =>
              saveMutations({
                name: 'setScreenLock',
                input: { workOrderId, credential: newCredential },
              })
            }
          />
        )}
        {(isOpen || signature) && (
          <SignatureRow
            isSigned={signature !== undefined}
            path={signaturePath}
            onSign={isOpen ? saveSignature : undefined}
          />
        )}
      </DividedList>
    </Card>
  );
}
