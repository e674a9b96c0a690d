import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  ProgressBar,
  Words,
} from '@item-sharing/shared/components';
import {
  Emblem,
  useBadgeTint,
  useBadgeWording,
} from '@item-sharing/shared/components/badges';
import { SPACE } from '@item-sharing/shared/constants';
import { progressOf, type BadgeProgress } from '@item-sharing/shared/rules';

/** The way to the next badge: an invitation before the first gift, and thanks after the last badge. */
export function NextBadge({
  givenCount,
}: {
  givenCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ahead = progressOf(givenCount);
  if (!ahead) return <Words centred>{t('badges.progress.summit')}</Words>;

  const isNew = givenCount === 0;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.text}>
          {isNew ? (
            <Words>{t('badges.progress.invite')}</Words>
          ) : (
            <Bar givenCount={givenCount} ahead={ahead} />
          )}
        </View>
        <Emblem badge={ahead.next} size={52} locked />
      </View>
      {isNew && (
        <ActionButton
          label={t('common.postItem')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Post' }, { pop: true })
          }
        />
      )}
    </>
  );
}

function Bar({
  givenCount,
  ahead,
}: {
  givenCount: number;
  ahead: BadgeProgress;
}): ReactElement {
  const { progress } = useBadgeWording();
  const { ink } = useBadgeTint(ahead.next);
  return (
    <ProgressBar
      {...progress(givenCount, ahead)}
      fraction={ahead.fraction}
      color={ink}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  text: { flex: 1 },
});
