import { MAX_PHOTO_COUNT } from '@tezgah/domain';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/common';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import { SPACING } from '../../../theme';
import { CameraSheet } from './CameraSheet';

interface PhotosRowProps {
  onPhoto: (bytes: Uint8Array) => Promise<void> | void;
  /** One `PhotoTile` for each photo. */
  children: ReactNode[];
}

export function PhotosRow({ onPhoto, children }: PhotosRowProps): ReactNode {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const photoCount = children.length;
  return (
    <Column>
      <ListRow
        icon={Camera}
        title={t('attachments.photos.title')}
        subtitle={
          photoCount > 0
            ? t('attachments.photos.count', { photoCount, maxCount: MAX_PHOTO_COUNT })
            : t('attachments.photos.hint')
        }
        onPress={photoCount < MAX_PHOTO_COUNT ? () => setIsCameraOpen(true) : undefined}
        isWriteAction
      />
      {photoCount > 0 && (
        <Row isWrapping style={styles.tiles}>
          {children}
        </Row>
      )}
      {isCameraOpen && (
        <CameraSheet
          photoCount={photoCount}
          onPhoto={onPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ tiles: { paddingBottom: SPACING.md } });
