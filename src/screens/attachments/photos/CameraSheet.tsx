import { assertAttachmentFile, MAX_PHOTO_COUNT } from '@tezgah/domain';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState, type ReactNode } from 'react';
import { Button, Row } from '../../../components/common';
import { PermissionDenied, useAction, useToast } from '../../../components/feedback';
import { useCameraPermission } from '../../../components/forms/useCameraPermission';
import { Sheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { usePlatform } from '../../../platform/adapters';
import type { PhotoCapture } from '../../../platform/camera';
import { PhotoFrame } from './PhotoFrame';

interface CameraSheetProps {
  photoCount: number;
  /** The sheet stays open, so that every side of a device can be photographed in a row. */
  onPhoto: (bytes: Uint8Array) => Promise<void> | void;
  onClose: () => void;
}

function Viewfinder({ photoCount, onPhoto, onClose }: CameraSheetProps): ReactNode {
  const { camera, playHaptic } = usePlatform();
  const showToast = useToast();
  const captureRef = useRef<PhotoCapture>(null);
  const [isReady, setIsReady] = useState(false);

  const [takePhoto, isTakingPhoto] = useAction(async () => {
    if (!captureRef.current) return;
    const bytes = await captureRef.current.takePhoto();
    assertAttachmentFile('photo', bytes);
    await onPhoto(bytes);
    playHaptic('success');
  });

  function handleCameraError(): void {
    showToast(t('attachments.photos.cameraFailed'), 'error');
    onClose();
  }

  return (
    <>
      <PhotoFrame>
        <camera.PhotoView
          ref={captureRef}
          onReady={() => setIsReady(true)}
          onError={handleCameraError}
        />
      </PhotoFrame>
      <Row>
        <Button
          variant="secondary"
          label={t('common.done')}
          isDisabled={isTakingPhoto}
          onPress={onClose}
          isFlexible
        />
        <Button
          icon={Camera}
          label={t('attachments.photos.take')}
          isDisabled={!isReady || photoCount >= MAX_PHOTO_COUNT}
          isLoading={isTakingPhoto}
          onPress={takePhoto}
          isFlexible
        />
      </Row>
    </>
  );
}

export function CameraSheet(props: CameraSheetProps): ReactNode {
  const { isPermitted, requestPermission } = useCameraPermission();
  return (
    <Sheet
      title={t('attachments.photos.title')}
      subtitle={t('attachments.photos.count', {
        photoCount: props.photoCount,
        maxCount: MAX_PHOTO_COUNT,
      })}
      onClose={props.onClose}
    >
      {isPermitted === undefined && <PhotoFrame />}
      {isPermitted === true && <Viewfinder {...props} />}
      {isPermitted === false && (
        <PermissionDenied
          icon={CameraOff}
          title={t('common.scanner.deniedTitle')}
          message={t('attachments.photos.cameraDenied')}
          onReturn={requestPermission}
        />
      )}
    </Sheet>
  );
}
