import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { usePlatform } from '../../platform/adapters';
import { RADII, useTheme } from '../../theme';
import { Chip, Row } from '../common';
import { PermissionDenied } from '../feedback';
import { Sheet } from '../layout';
import { useCameraPermission } from './useCameraPermission';

/** A code counts again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 1200;

interface ScannerSheetProps {
  title?: string;
  /** The sheet stays open, so that several codes can be scanned in a row. */
  onScan: (code: string) => void;
  onClose: () => void;
  /** Shown under the camera. */
  children?: ReactNode;
}

export function ScannerSheet({
  title = t('common.scanner.title'),
  onScan,
  onClose,
  children,
}: ScannerSheetProps): ReactNode {
  const { camera, playHaptic } = usePlatform();
  const { colors } = useTheme();
  const { isPermitted, requestPermission } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenMsByCode = useRef(new Map<string, number>());

  function handleDetect(code: string): void {
    const elapsedMs = Date.now() - (lastSeenMsByCode.current.get(code) ?? 0);
    lastSeenMsByCode.current.set(code, Date.now());
    if (elapsedMs < RESCAN_DELAY_MS) return;
    playHaptic('selection');
    onScan(code);
  }

  if (isPermitted === false) {
    return (
      <Sheet title={title} onClose={onClose}>
        <PermissionDenied
          icon={CameraOff}
          title={t('common.scanner.deniedTitle')}
          message={t('common.scanner.deniedMessage')}
          onReturn={requestPermission}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} subtitle={t('common.scanner.hint')} onClose={onClose}>
      <View style={[styles.preview, { backgroundColor: colors.scrim }]}>
        <View style={[styles.target, { borderColor: colors.scannerFrame }]} />
        {isPermitted && <camera.ScannerView isTorchOn={isTorchOn} onDetect={handleDetect} />}
      </View>
      <Row justify="center">
        <Chip
          role="checkbox"
          icon={Flashlight}
          label={t('common.scanner.torch')}
          isSelected={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  target: {
    width: '75%',
    height: '60%',
    borderWidth: 2,
    borderRadius: RADII.control,
    zIndex: 1,
    pointerEvents: 'none',
  },
});
