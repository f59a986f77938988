import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface Point {
  x: number;
  y: number;
}

interface DrawingSurfaceProps {
  /** The width of the coordinate space in which points are reported. */
  viewBoxWidth: number;
  onStrokeStart: (point: Point) => void;
  onStrokeMove: (point: Point) => void;
  children: ReactNode;
}

/** Reports a finger's strokes over `children`. It activates at once, before a sheet can scroll. */
export function DrawingSurface({
  viewBoxWidth,
  onStrokeStart,
  onStrokeMove,
  children,
}: DrawingSurfaceProps): ReactNode {
  const [scale, setScale] = useState(1);
  const gesture = Gesture.Pan()
    .withTestId('drawing')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => onStrokeStart({ x: x * scale, y: y * scale }))
    .onUpdate(({ x, y }) => onStrokeMove({ x: x * scale, y: y * scale }));
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={({ nativeEvent }) => setScale(viewBoxWidth / nativeEvent.layout.width)}>
        {children}
      </View>
    </GestureDetector>
  );
}
