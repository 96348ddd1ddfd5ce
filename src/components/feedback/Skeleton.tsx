import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { GAP } from '../../themes/metrics';
import { Card } from '../cards/Card';

const OPACITIES = [1, 0.75, 0.5, 0.25];

/** The outline of cards that are still loading. */
export function Skeleton() {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.raised };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.stack}
    >
      {OPACITIES.map(opacity => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={[styles.line, styles.long, fill]} />
          <View style={[styles.line, fill]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  card: { gap: GAP, paddingVertical: 18 },
  line: { width: '35%', height: 12, borderRadius: 6 },
  long: { width: '65%' },
});
