import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../themes/themes';
import { Icon, type Glyph } from './Icon';

/** A large icon on a tinted disc, which heads a message. */
export function Emblem({ icon, tone = 'muted' }: { icon: Glyph; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: `${colors[tone]}22` }]}>
      <Icon icon={icon} tone={tone} size={34} maxScale={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 76,
    height: 76,
    borderRadius: 38,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
  },
});
