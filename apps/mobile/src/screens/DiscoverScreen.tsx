import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@item-sharing/shared/constants';
import { useOriginFact } from '@item-sharing/shared/contexts/LocationContext';
import { ScreenFrame } from '../components/ScreenFrame';
import { FeedList } from './Discover/FeedList';
import { FiltersSheet } from './Discover/filters/FiltersSheet';
import { OriginSheet } from './Discover/filters/OriginSheet';
import { OriginBar } from './Discover/OriginBar';
import { OriginNeeded } from './Discover/OriginNeeded';
import { ItemSearch } from './Discover/ItemSearch';
import { SectionTabs } from './Discover/SectionTabs';
import { useBrowsing, type Browsing } from './Discover/useBrowsing';
import { useFeed } from './Discover/useFeed';

export function DiscoverScreen(): ReactElement {
  const browsing = useBrowsing();
  return (
    <ScreenFrame>{browsing && <Discover browsing={browsing} />}</ScreenFrame>
  );
}

function Discover({ browsing }: { browsing: Browsing }): ReactElement {
  const [sheet, setSheet] = useState<'filters' | 'origin' | null>(null);
  const hasOrigin = useOriginFact(origin => origin !== null);
  const canList = hasOrigin || browsing.section === 'all';
  const feed = useFeed(browsing.filters, canList);

  // Stable, so that the header is not drawn again for each page that loads during a scroll.
  const openFilters = useCallback(() => setSheet('filters'), []);
  const openOrigin = (): void => setSheet('origin');
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <View style={styles.header}>
        <OriginBar
          browsing={browsing}
          onChangeOrigin={openOrigin}
          onRefresh={feed.refresh}
        />
        <ItemSearch browsing={browsing} onOpenFilters={openFilters} />
      </View>
      <SectionTabs browsing={browsing} />
      {canList ? (
        <FeedList feed={feed} browsing={browsing} onOpenFilters={openFilters} />
      ) : (
        <OriginNeeded
          onChoose={openOrigin}
          onBrowseAll={() => browsing.change({ section: 'all' })}
        />
      )}
      {sheet === 'filters' && (
        <FiltersSheet browsing={browsing} onClose={closeSheet} />
      )}
      {sheet === 'origin' && <OriginSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.hair,
    paddingVertical: SPACE.hair,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.hair,
  },
});
