import type { ReactNode } from 'react';
import type { ScreenProps } from '../../routes';
import type * as ReportsModule from './ReportsScreen';

/** Loads the screen when it first opens, which keeps victory-native out of the app's start-up. */
export function LazyReportsScreen(props: ScreenProps<'Reports'>): ReactNode {
  const { ReportsScreen }: typeof ReportsModule = require('./ReportsScreen');
  return <ReportsScreen {...props} />;
}
