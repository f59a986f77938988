import { SIGNATURE_SIZE, SIGNATURE_STROKE_WIDTH } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme';

const ASPECT_RATIO = SIGNATURE_SIZE.width / SIGNATURE_SIZE.height;
const VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;

interface SignatureImageProps {
  path: string;
  width: DimensionValue;
  /** In the units of `SIGNATURE_SIZE`, so it scales with `width`. */
  strokeWidth?: number;
}

export function SignatureImage({
  path,
  width,
  strokeWidth = SIGNATURE_STROKE_WIDTH,
}: SignatureImageProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('attachments.kinds.signature')}
      style={{ width, aspectRatio: ASPECT_RATIO }}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path
          d={path}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
