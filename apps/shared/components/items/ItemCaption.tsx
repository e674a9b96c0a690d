import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemSummary } from '../../schemas';
import { Words } from '../Words';
import { useAgeText } from './useAgeText';

/** A card's title, over its category and age. */
export function ItemCaption({
  item,
  compact,
}: {
  item: ItemSummary;
  compact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const ageText = useAgeText();
  return (
    <>
      <Words
        size={compact ? 'body' : 'row'}
        tone={item.title ? 'text' : 'muted'}
        strong
        numberOfLines={2}
      >
        {item.title || t('common.noLongerAvailable')}
      </Words>
      <Words size={compact ? 'fine' : 'small'} tone="muted">
        {`${t(`common.categories.${item.category}`)} · ${ageText(item.createdAt)}`}
      </Words>
    </>
  );
}
