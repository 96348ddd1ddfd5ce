import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { initialsOf } from '../../i18n/names';
import { fillOf, type Tone } from '../../themes/themes';
import { Text } from '../text/Text';

interface Props {
  name: string;
  size?: number;
  /** The colour of the presence dot, if there is one. */
  presence?: Tone;
}

export function Avatar({ name, size = 40, presence }: Props) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors.raised,
        },
      ]}
    >
      <Text variant={size > 48 ? 'title' : 'heading'} maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
      {presence && (
        <View
          style={[
            styles.dot,
            {
              backgroundColor: fillOf(presence),
              borderColor: colors.background,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    bottom: -2,
    end: -2,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
  },
});
