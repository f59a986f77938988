import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { RADII, SPACING, useTheme } from '../../theme';
import { Button, Column, Text } from '../common';

interface Question {
  title: string;
  message: string;
  /** Names the outcome, such as "Delete customer". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type DialogProps = Question & { onAnswer: (isConfirmed: boolean) => void };
type AskConfirmation = (question: Question) => Promise<boolean>;

const DialogContext = createContext<AskConfirmation | null>(null);

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: DialogProps): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const safeArea = { paddingTop: top + SPACING.xl, paddingBottom: bottom + SPACING.xl };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[styles.scrim, safeArea]}
      >
        <Column
          gap="xl"
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <Column gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<DialogProps | null>(null);

  const askConfirmation = useCallback<AskConfirmation>(async (question) => {
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>((resolve) =>
      setDialog({ ...question, onAnswer: resolve }),
    );
    setDialog(null);
    return isConfirmed;
  }, []);

  return (
    <DialogContext value={askConfirmation}>
      {children}
      {dialog && <Dialog {...dialog} />}
    </DialogContext>
  );
}

/** Returns the function that asks a question in a dialog and resolves with the answer. */
export function useConfirmation(): AskConfirmation {
  const askConfirmation = use(DialogContext);
  if (!askConfirmation) throw new Error('useConfirmation must be called inside DialogProvider');
  return askConfirmation;
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl },
  dialog: { padding: SPACING.xl, borderRadius: RADII.sheet, borderWidth: 1 },
});
