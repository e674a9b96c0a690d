import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { faHandHoldingHeart } from '@fortawesome/free-solid-svg-icons/faHandHoldingHeart';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Notice } from '@item-sharing/shared/components';

export const SHELVES = ['own', 'favourites', 'collected'] as const;
export type Shelf = (typeof SHELVES)[number];

const ICONS = {
  own: faBoxOpen,
  favourites: faHeart,
  collected: faHandHoldingHeart,
};

interface Props {
  shelf: Shelf;
  /** Given when a filter is what left the shelf empty. */
  onShowAll?: () => void;
}

export function EmptyShelf({ shelf, onShowAll }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (onShowAll) {
    return (
      <Notice icon={ICONS[shelf]} title={t('profile.empty.state.title')}>
        <ActionButton
          kind="outlined"
          label={t('profile.empty.state.action')}
          onPress={onShowAll}
        />
      </Notice>
    );
  }
  return (
    <Notice
      icon={ICONS[shelf]}
      title={t(`profile.empty.${shelf}.title`)}
      detail={t(`profile.empty.${shelf}.detail`)}
    >
      {/* With no item of their own, the card above already leads the user to Post. */}
      {shelf !== 'own' && (
        <ActionButton
          kind="outlined"
          label={t('profile.browse')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
        />
      )}
    </Notice>
  );
}
