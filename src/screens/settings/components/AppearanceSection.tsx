import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../../components/feedback';
import { MenuSheet } from '../../../components/layout';
import { ListRow, ListSection } from '../../../components/list';
import { t } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { changeSettings, SETTING_VALUES, type Settings } from '../../../store/settings.slice';

export function AppearanceSection(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const [openSetting, setOpenSetting] = useState<keyof Settings | null>(null);
  const [saveSettings] = useAction((change: Partial<Settings>) => dispatch(changeSettings(change)));

  return (
    <>
      <ListSection title={t('settings.sections.appearance')}>
        <ListRow
          icon={Languages}
          tone="purple"
          title={t('settings.language')}
          subtitle={t(`settings.values.${settings.language}`)}
          onPress={() => setOpenSetting('language')}
        />
        <ListRow
          icon={SunMoon}
          tone="purple"
          title={t('settings.theme')}
          subtitle={t(`settings.values.${settings.theme}`)}
          onPress={() => setOpenSetting('theme')}
        />
      </ListSection>
      {openSetting && (
        <MenuSheet
          title={t(`settings.${openSetting}`)}
          onClose={() => setOpenSetting(null)}
          items={SETTING_VALUES[openSetting].map((value) => ({
            title: t(`settings.values.${value}`),
            isSelected: value === settings[openSetting],
            onPress: () => saveSettings({ [openSetting]: value }),
          }))}
        />
      )}
    </>
  );
}
