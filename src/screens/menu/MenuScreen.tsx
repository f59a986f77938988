import type { ReactNode } from 'react';
import { Avatar } from '../../components/common';
import { Screen, ScreenContent } from '../../components/layout';
import { ListRow, ListSection, RecordCard } from '../../components/list';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';
import type { TabScreenProps } from '../../routes';
import { useShop } from '../../store/shopContext';
import { MENU_SECTIONS } from './menuEntries';

export function MenuScreen({ navigation }: TabScreenProps<'Menu'>): ReactNode {
  const { business, member, hasPermission } = useShop();
  const settingsKey = hasPermission('manageBusiness') ? 'ownerSettings' : 'Settings';
  return (
    <Screen variant="tab" title={t('navigation.Menu')}>
      <ScreenContent>
        <RecordCard
          leading={<Avatar name={member.name} />}
          title={member.name}
          metadata={joinParts(t(`navigation.roles.${member.role}`), business.name)}
          onPress={() => navigation.navigate('Settings')}
        />
        {MENU_SECTIONS.map(({ name, entries }) => (
          <ListSection key={name} title={t(`navigation.sections.${name}`)}>
            {entries
              .filter(({ permission }) => !permission || hasPermission(permission))
              .map(({ route, icon, tone }) => (
                <ListRow
                  key={route}
                  icon={icon}
                  tone={tone}
                  title={t(`navigation.${route}`)}
                  subtitle={t(
                    `navigation.descriptions.${route === 'Settings' ? settingsKey : route}`,
                  )}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
          </ListSection>
        ))}
      </ScreenContent>
    </Screen>
  );
}
