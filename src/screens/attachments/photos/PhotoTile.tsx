import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Button, Icon, Touchable } from '../../../components/common';
import { Sheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { RADII, useTheme } from '../../../theme';
import { PhotoFrame } from './PhotoFrame';

interface PhotoTileProps {
  index: number;
  /** Undefined until the photo has loaded. */
  uri: string | undefined;
  caption?: string;
  /** Shown in place of a photo that failed to load. */
  errorState?: ReactNode;
  onRemove?: () => void;
}

/** A thumbnail that opens its photo. */
export function PhotoTile({
  index,
  uri,
  caption,
  errorState,
  onRemove,
}: PhotoTileProps): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('attachments.photos.numberedTitle', { number: index + 1 });
  return (
    <>
      <Touchable
        aria-label={title}
        onPress={() => setIsOpen(true)}
        style={[styles.tile, { backgroundColor: colors.track }]}
      >
        {uri ? (
          <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon icon={errorState ? ImageOff : ImageIcon} color="textMuted" />
        )}
      </Touchable>
      {isOpen && (
        <Sheet title={title} subtitle={caption} onClose={() => setIsOpen(false)}>
          {errorState ?? (
            <PhotoFrame>
              {uri && (
                <Image
                  role="img"
                  alt={title}
                  source={{ uri }}
                  resizeMode="contain"
                  style={StyleSheet.absoluteFill}
                />
              )}
            </PhotoFrame>
          )}
          {onRemove && (
            <Button
              variant="danger"
              label={t('attachments.photos.removal.action')}
              onPress={onRemove}
              isWriteAction
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
});
