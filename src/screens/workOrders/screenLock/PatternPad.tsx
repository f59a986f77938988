import type { ReactNode } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { Column } from '../../../components/common';
import { toTint, useTheme } from '../../../theme';
import { DrawingSurface } from '../../attachments/components/DrawingSurface';
import { extendPattern, getDotCenter, PATTERN_DOTS, PATTERN_SIZE } from './pattern.model';

const PAD_SIZE = 210;

interface PatternPadProps {
  pattern: string;
  /** Takes a function of the latest pattern, because several points can arrive in one render. */
  onChange: (getPattern: (pattern: string) => string) => void;
}

/** A ring marks the first dot. Screen readers use the input of dot numbers beside the pad. */
export function PatternPad({ pattern, onChange }: PatternPadProps): ReactNode {
  const { colors } = useTheme();
  const centers = pattern
    .split('')
    .filter((dot) => PATTERN_DOTS.includes(dot))
    .map(getDotCenter);
  const [start] = centers;
  return (
    <Column aria-hidden align="center">
      <DrawingSurface
        viewBoxWidth={PATTERN_SIZE}
        onStrokeStart={(point) => onChange(() => extendPattern('', point))}
        onStrokeMove={(point) => onChange((latestPattern) => extendPattern(latestPattern, point))}
      >
        <Svg width={PAD_SIZE} height={PAD_SIZE} viewBox={`0 0 ${PATTERN_SIZE} ${PATTERN_SIZE}`}>
          {start && (
            <Circle
              cx={start.x}
              cy={start.y}
              r={30}
              fill={toTint(colors.primary)}
              stroke={colors.primary}
              strokeWidth={3}
            />
          )}
          {start && (
            <Polyline
              points={centers.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={7}
              strokeLinejoin="round"
            />
          )}
          {PATTERN_DOTS.map((dot) => {
            const { x, y } = getDotCenter(dot);
            const fill = pattern.includes(dot) ? colors.primary : colors.inputBorder;
            return <Circle key={dot} cx={x} cy={y} r={12} fill={fill} />;
          })}
        </Svg>
      </DrawingSurface>
    </Column>
  );
}
