import { useAction } from '../../../components/feedback';
import { useAppDispatch } from '../../../store/hooks';
import { confirmCommand } from '../../../store/voice.thunks';

/** Returns the function that marks a command as confirmed once its form is saved. */
export function useCommandConfirmation(commandId: string): (recordId: string | null) => void {
  const dispatch = useAppDispatch();
  const [markConfirmed] = useAction((recordId: string | null) =>
    dispatch(confirmCommand(commandId, recordId)),
  );
  return markConfirmed;
}
