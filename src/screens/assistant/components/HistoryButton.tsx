import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/common';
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
