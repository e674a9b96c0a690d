import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faGrip } from '@fortawesome/free-solid-svg-icons/faGrip';
import { faList } from '@fortawesome/free-solid-svg-icons/faList';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import {
  Icon,
  IconButton,
  Tappable,
  Words,
} from '@item-sharing/shared/components';
import { SIZE, SPACE } from '@item-sharing/shared/constants';
import { usePalette } from '@item-sharing/shared/contexts';
import type { Browsing } from './useBrowsing';
import { useOriginSummary } from './useOriginSummary';

const LAYOUT_ICONS = { grid: faGrip, list: faList };

interface Props {
  browsing: Browsing;
  onChangeOrigin: () => void;
  onRefresh: () => Promise<void>;
}

/** Discover's headline says where it measures from. */
export function OriginBar({
  browsing,
  onChangeOrigin,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { name, caveat, isDevice } = useOriginSummary();
  const layout = browsing.layout === 'grid' ? 'list' : 'grid';
  return (
    <View style={styles.bar}>
      <Tappable
        accessibilityHint={t('location.changeHint')}
        onPress={onChangeOrigin}
        style={styles.origin}
      >
        <Icon
          icon={isDevice ? faLocationArrow : faLocationDot}
          size={18}
          tone="primary"
        />
        <View style={styles.words}>
          <View style={styles.headline}>
            <Words size="row" strong numberOfLines={1} style={styles.words}>
              {name ?? t('location.unknown')}
            </Words>
            <Icon icon={faChevronDown} size={12} tone="muted" />
          </View>
          {caveat && (
            <Words size="fine" tone="muted" numberOfLines={1}>
              {caveat}
            </Words>
          )}
        </View>
      </Tappable>
      {/* A browser has no pull to refresh. */}
      {Platform.OS === 'web' && <RefreshButton onRefresh={onRefresh} />}
      <IconButton
        icon={LAYOUT_ICONS[layout]}
        label={t(`discover.showAs.${layout}`)}
        onPress={() => browsing.change({ layout })}
      />
    </View>
  );
}

function RefreshButton({ onRefresh }: Pick<Props, 'onRefresh'>): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const [isBusy, start] = useTransition();
  return (
    <Tappable
      aria-label={t('discover.refresh')}
      aria-busy={isBusy}
      onPress={() => start(onRefresh)}
      style={styles.refresh}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={faRotateRight} size={20} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  origin: {
    flex: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  refresh: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flexShrink: 1 },
});
