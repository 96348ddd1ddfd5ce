import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TIGHT_TEXT_SCALE } from '../../themes/metrics';
import { CountBadge } from '../badges/CountBadge';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

interface Props<Value extends string> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.input }]}
    >
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.pill,
                selected && { backgroundColor: colors.primary },
              ]}
            >
              <Text
                weight={selected ? 'bold' : 'medium'}
                tone={selected ? 'onFill' : 'text'}
                centered
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
              <CountBadge count={option.count ?? 0} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 24 },
  segment: { flexGrow: 1, flexShrink: 1, padding: 4 },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: 20,
  },
  label: { flexShrink: 1 },
});
