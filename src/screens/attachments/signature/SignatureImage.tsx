import { SIGNATURE_SIZE, SIGNATURE_STROKE_WIDTH } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme';

const ASPECT_RATIO = SIGNATURE_SIZE.width / SIGNATURE_SIZE.height;
const VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;

export function SignatureImage({
  path,
  width,
}: {
  path: string;
  width: DimensionValue;
}): ReactNode {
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
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
