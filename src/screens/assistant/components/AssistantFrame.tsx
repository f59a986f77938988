import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { Button } from '../../../components/common';
import { Screen, ScreenContent, ScreenFooter } from '../../../components/layout';
import { t } from '../../../i18n';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { HistoryButton } from './HistoryButton';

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
