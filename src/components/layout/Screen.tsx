import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { GUTTER, SIZES, SPACING } from '../../theme';
import { Column, IconButton, Row, Text } from '../common';

/** The characters of a large title that fit on a 360-point screen at the default font size. */
const MAX_LARGE_TITLE_LENGTH = 17;

/** A notice that every screen shows under its title, such as that the app is read-only. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

export interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title, `detail` a back button, and `form` a close button. */
  variant?: 'tab' | 'detail' | 'form';
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** Controls that stay under the title, such as a search input and filter chips. */
  toolbar?: ReactNode;
  /** A `ScreenContent` or a `PagedList`, and optionally a `ScreenFooter`. */
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  variant = 'detail',
  actions,
  toolbar,
  children,
}: ScreenFrameProps): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isTitleLarge = variant === 'tab' && title.length * fontScale <= MAX_LARGE_TITLE_LENGTH;
  return (
    <Column isFlexible style={{ paddingTop: top }}>
      <Column gap="md" style={styles.header}>
        <Row gap="md" style={styles.titleRow}>
          {variant === 'detail' && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          {variant === 'form' && (
            <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
          )}
          <Column isFlexible>
            <Text
              role="heading"
              variant={isTitleLarge ? 'title' : 'heading'}
              numberOfLines={isTitleLarge ? 1 : 2}
              adjustsFontSizeToFit={isTitleLarge}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="metadata" numberOfLines={variant === 'tab' ? 2 : 1}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {actions ? <Row>{actions}</Row> : null}
        </Row>
        {use(ScreenNoticeContext)}
        {toolbar}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  titleRow: { minHeight: SIZES.touchTarget },
});
