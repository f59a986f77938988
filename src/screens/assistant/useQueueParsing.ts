import { useEffect } from 'react';
import { toErrorCode } from '../../errors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { parseDueCommands } from '../../store/voice.thunks';

/** Parses the queue at start-up and after each sync, which proves that the server is reachable. */
export function useQueueParsing(): void {
  const dispatch = useAppDispatch();
  const syncedAt = useAppSelector(({ sync }) => sync.syncedAt);

  useEffect(() => {
    if (syncedAt) dispatch(parseDueCommands()).catch(toErrorCode);
  }, [syncedAt, dispatch]);
}
