import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useDevice } from '../../hooks/useRuntime';
import type { Remote } from '../../types/remote';
import { Text } from '../text/Text';

/** Data that could not be refreshed is labelled at its head, where that is seen. */
export function isStale({ offline, failure }: Remote<unknown>): boolean {
  return offline || failure !== null;
}

/** Says how old the data on show is, and why it is no newer. */
export function LastUpdated({ remote }: { remote: Remote<unknown> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useDevice();
  const { updatedAt, offline } = remote;
  return (
    <View style={styles.line}>
      {isStale(remote) ? (
        <Text variant="caption" weight="medium" tone="waiting" centered>
          {t(offline ? 'common.offline' : 'common.refreshFailed')}
        </Text>
      ) : null}
      {updatedAt ? (
        <Text variant="caption" tone="muted" centered>
          {t('common.lastUpdated', {
            time: format.recentTime(updatedAt, clock.now()),
          })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
  },
});
