import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row } from '../../../components/common';
import { MenuSheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { GUTTER, SPACING } from '../../../theme';
import { ADD_ACTION_NAMES, useAddActions } from '../useAddActions';

/** The voice command and quick-add buttons, pinned above the tab bar. */
export function QuickActions(): ReactNode {
  const navigation = useNavigation();
  const addActions = useAddActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row style={styles.bar}>
      <Button
        label={t('dashboard.voiceCommand')}
        icon={Mic}
        isFlexible
        onPress={() => navigation.navigate('Assistant')}
      />
      <IconButton
        icon={Plus}
        variant="large"
        label={t('dashboard.quickAdd.title')}
        isWriteAction
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet
          title={t('dashboard.quickAdd.title')}
          onClose={() => setIsSheetOpen(false)}
          items={ADD_ACTION_NAMES.map((name) => ({
            ...addActions[name],
            title: t(`dashboard.quickAdd.${name}`),
          }))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
