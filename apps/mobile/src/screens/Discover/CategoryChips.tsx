import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@item-sharing/shared/components';
import { CATEGORY_ICONS, SPACE } from '@item-sharing/shared/constants';
import { CATEGORIES } from '@item-sharing/shared/rules';
import type { Browsing } from './useBrowsing';

export const CategoryChips = memo(function CategoryChips({
  browsing,
  wrap,
}: {
  browsing: Browsing;
  wrap?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={t('discover.filters.categories')}
      style={[styles.chips, wrap && styles.wrap]}
    >
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={t(`common.categories.${category}`)}
          selected={browsing.categories.includes(category)}
          onPress={() => browsing.toggleCategory(category)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: SPACE.tight },
  wrap: { flexWrap: 'wrap' },
});
