import type { ReactNode } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { Column, DividedList, Divider } from '../../../components/common';
import { toPhotoUri } from '../../../platform/photoUri';
import { PhotosRow } from '../../attachments/photos/PhotosRow';
import { PhotoTile } from '../../attachments/photos/PhotoTile';
import { SignatureRow } from '../../attachments/signature/SignatureRow';
import { ScreenLockRow } from '../screenLock/ScreenLockRow';
import type { IntakeFormValues } from './intake.model';

/** The photos, screen lock and signature, which the form holds until the order is saved. */
export function ConditionFields(): ReactNode {
  const { control } = useFormContext<IntakeFormValues>();
  const photos = useFieldArray({ control, name: 'photos' });
  const screenLock = useController({ control, name: 'screenLock' }).field;
  const signature = useController({ control, name: 'signaturePath' }).field;
  return (
    <Column>
      <DividedList>
        <PhotosRow onPhoto={(bytes) => photos.append({ uri: toPhotoUri(bytes) })}>
          {photos.fields.map(({ id, uri }, index) => (
            <PhotoTile key={id} index={index} uri={uri} onRemove={() => photos.remove(index)} />
          ))}
        </PhotosRow>
        <ScreenLockRow credential={screenLock.value} onChange={screenLock.onChange} />
        <SignatureRow
          isSigned={signature.value !== null}
          path={signature.value}
          onSign={signature.onChange}
        />
      </DividedList>
      <Divider />
    </Column>
  );
}
