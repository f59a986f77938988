import type { CashCategory, CashDirection } from '@tezgah/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, IconButton, Row } from '../../../components/common';
import { QueryScreen, Screen, ScreenContent } from '../../../components/layout';
import { ListRow, ListSection } from '../../../components/list';
import { t } from '../../../i18n';
import { formatCashCategory } from '../../../i18n/format';
import { useCashCategoriesQuery } from '../../../store/endpoints/cash.endpoints';
import { SIZES } from '../../../theme';
import { useConfirmedSave } from '../../useConfirmedSave';
import { filterByDirection, isFallbackCategory } from './cashCategory.model';
import { getCashCategoryIcon } from './cashCategory.view';
import { CashCategoryFormSheet } from './CashCategoryFormSheet';

function DeleteCategoryButton({ category }: { category: CashCategory }): ReactNode {
  const confirmAndSave = useConfirmedSave();
  const name = formatCashCategory(category.name);

  function deleteCategory(): void {
    confirmAndSave({
      title: t('cash.categoryDeletion.title', { name }),
      message: t('cash.categoryDeletion.message'),
      confirmLabel: t('cash.categoryDeletion.action'),
      draft: { name: 'deleteCashCategory', input: { id: category.id } },
      successMessage: t('cash.categoryDeletion.done'),
    });
  }

  return (
    <IconButton
      variant="plain"
      icon={Trash}
      label={t('cash.categoryDeletion.label', { name })}
      onPress={deleteCategory}
      isWriteAction
    />
  );
}

function CategorySection({
  categories,
  direction,
}: {
  categories: CashCategory[];
  direction: CashDirection;
}): ReactNode {
  return (
    <ListSection title={t(`cash.directions.${direction}`)}>
      {filterByDirection(categories, direction).map((category) => (
        <ListRow
          key={category.id}
          icon={getCashCategoryIcon(category.name)}
          tone={direction === 'in' ? 'success' : 'accent'}
          title={formatCashCategory(category.name)}
          subtitle={t(`cash.kindHints.${category.kind}`)}
          trailing={
            isFallbackCategory(category) ? (
              <Row style={styles.badge}>
                <Badge label={t('cash.categoryList.fallback')} tone="neutral" />
              </Row>
            ) : (
              <DeleteCategoryButton category={category} />
            )
          }
        />
      ))}
    </ListSection>
  );
}

export function CashCategoriesScreen(): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const title = t('cash.categoryList.title');
  const addButton = (
    <Button
      size="compact"
      icon={Plus}
      label={t('common.new')}
      onPress={() => setIsFormOpen(true)}
      isWriteAction
    />
  );
  return (
    <QueryScreen query={useCashCategoriesQuery()} title={title}>
      {(categories) => (
        <Screen title={title} actions={addButton}>
          <ScreenContent>
            <CategorySection categories={categories} direction="out" />
            <CategorySection categories={categories} direction="in" />
          </ScreenContent>
          {isFormOpen && (
            <CashCategoryFormSheet categories={categories} onClose={() => setIsFormOpen(false)} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  // The height of the delete button in the other rows.
  badge: { minHeight: SIZES.touchTarget },
});
