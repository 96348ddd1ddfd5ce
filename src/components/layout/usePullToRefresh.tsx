import { RefreshControl } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { Remote } from '../../types/remote';

export function usePullToRefresh({ refreshing, refresh }: Remote<unknown>) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.muted}
      colors={[colors.good]}
      progressBackgroundColor={colors.card}
    />
  );
}
