import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import type { ViewProps } from 'react-native';
import { Column } from '../common';

/** The ids of the open sheets, with the topmost last. */
type SheetStack = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const SheetStackContext = createContext<SheetStack | null>(null);

/** `aria-modal` confines only VoiceOver, so whatever a sheet covers must hide from TalkBack. */
export function getTalkBackProps(isCovered: boolean): ViewProps {
  return { importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto' };
}

/** Draws the open sheets over `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const sheetStack = useState<string[]>([]);
  const [sheetIds] = sheetStack;
  return (
    <SheetStackContext value={sheetStack}>
      <PortalProvider>
        {/* A collapsable view would detach the native screens whenever a sheet opens. */}
        <Column isFlexible collapsable={false} {...getTalkBackProps(sheetIds.length > 0)}>
          {children}
        </Column>
      </PortalProvider>
    </SheetStackContext>
  );
}

/** Registers an open sheet with its host, and returns whether a later sheet covers it. */
export function useIsSheetCovered(): boolean {
  const sheetStack = use(SheetStackContext);
  if (!sheetStack) throw new Error('useIsSheetCovered must be called inside SheetHost');
  const [sheetIds, setSheetIds] = sheetStack;
  const sheetId = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return sheetIds.slice(0, -1).includes(sheetId);
}
