import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabStrip } from '@item-sharing/shared/components';
import {
  AREA_METRES,
  NEARBY_METRES,
  SECTIONS,
} from '@item-sharing/shared/rules';
import type { Browsing } from './useBrowsing';

export const SectionTabs = memo(function SectionTabs({
  browsing,
}: {
  browsing: Browsing;
}): ReactElement {
  const { t } = useTranslation();
  const captions = {
    nearby: t('discover.upTo', { km: NEARBY_METRES / 1000 }),
    recent: t('discover.lastDay'),
    area: t('discover.upTo', { km: AREA_METRES / 1000 }),
    all: t('discover.anywhere'),
  };
  return (
    <TabStrip
      tabs={SECTIONS.map(value => ({
        value,
        label: t(`discover.sections.${value}`),
        caption: captions[value],
      }))}
      value={browsing.section}
      onChange={section => browsing.change({ section })}
    />
  );
});
