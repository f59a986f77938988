import History from 'lucide-react-native/icons/history';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../../components/common';
import { Screen, ScreenContent, ScreenFooter } from '../../../components/layout';
import { t } from '../../../i18n';
import { useAssistantNavigation } from '../useAssistantNavigation';

export function HistoryButton(): ReactNode {
  const navigation = useAssistantNavigation();
  return (
    <IconButton
      icon={History}
      label={t('assistant.history.title')}
      onPress={() => navigation.navigate('AssistantHistory')}
    />
  );
}

interface AssistantFrameProps {
  /** Replaces the button that starts the next command. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen around a command that shows no form. */
export function AssistantFrame({ footer, children }: AssistantFrameProps): ReactNode {
  const navigation = useAssistantNavigation();
  return (
    <Screen variant="form" title={t('assistant.title')} actions={<HistoryButton />}>
      <ScreenContent>{children}</ScreenContent>
      <ScreenFooter>
        {footer ?? (
          <Button
            label={t('assistant.newCommand')}
            icon={Mic}
            onPress={() => navigation.replace('Assistant')}
            isFlexible
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
