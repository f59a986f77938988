import { act, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Waits for the signature or pattern pad, and draws one stroke through `[x, y]` points. */
export async function drawStroke([startX, startY], ...points) {
  const gesture = await waitFor(() => getByGestureTestId('drawing'));
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, x: startX, y: startY },
      { state: State.ACTIVE, x: startX, y: startY },
      ...points.map(([x, y]) => ({ x, y })),
    ]),
  );
}
