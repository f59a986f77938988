import { toShopDay } from '@tezgah/domain';
import History from 'lucide-react-native/icons/history';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/common';
import { Screen } from '../../components/layout';
import { PagedList, RecordCard } from '../../components/list';
import { t } from '../../i18n';
import { formatRelativeDay } from '../../i18n/format';
import type { ScreenProps } from '../../routes';
import { useVoiceCommandsInfiniteQuery } from '../../store/endpoints/voice.endpoints';
import { useShop } from '../../store/shopContext';
import { APPEARANCE_BY_INTENT, toCommandCardView } from './command.view';

export function AssistantHistoryScreen({ navigation }: ScreenProps<'AssistantHistory'>): ReactNode {
  const { today } = useShop();
  const commandsQuery = useVoiceCommandsInfiniteQuery();
  return (
    <Screen title={t('assistant.history.title')}>
      <PagedList
        query={commandsQuery}
        getSection={({ at }) => ({ title: formatRelativeDay(toShopDay(at), today) })}
        renderRow={(command) => (
          <RecordCard
            {...toCommandCardView(command)}
            leading={<IconTile {...APPEARANCE_BY_INTENT[command.intent]} />}
            onPress={() => navigation.push('Assistant', { commandId: command.id })}
          />
        )}
        emptyState={{
          icon: History,
          title: t('assistant.history.emptyTitle'),
          message: t('assistant.history.emptyMessage'),
          action: {
            label: t('assistant.newCommand'),
            icon: Mic,
            onPress: () => navigation.goBack(),
          },
        }}
      />
    </Screen>
  );
}
