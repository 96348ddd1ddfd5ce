import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../components/buttons/Touchable';
import { Icon } from '../components/icons/Icon';
import { Text } from '../components/text/Text';
import { useRightToLeft } from '../hooks/useRightToLeft';
import { useStartPunch } from '../hooks/useStartPunch';
import { useTheme } from '../hooks/useTheme';
import { useToday } from '../hooks/useToday';
import { ForgottenClockOutSheet } from '../screens/punch/ForgottenClockOutSheet';
import { TAB_BAR_OVERHANG } from '../themes/metrics';

export function RoundPunchButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rightToLeft = useRightToLeft();
  const today = useToday().data;
  const { start, forgottenSheet } = useStartPunch(today);

  // A fresh install offers no punch until it has learnt its state.
  if (!today) {
    return (
      <View style={[styles.disc, { backgroundColor: colors.card }]}>
        <Icon icon={Clock} tone="muted" size={28} maxScale={1} />
      </View>
    );
  }
  const kind = today.status.state === 'off' ? 'in' : 'out';
  const ink = kind === 'in' ? 'onFill' : 'background';
  return (
    <>
      <Touchable
        accessibilityHint={t(`punchKind.${kind}`)}
        onPress={() => start(kind)}
        style={[
          styles.disc,
          {
            backgroundColor: kind === 'in' ? colors.primary : colors.text,
            boxShadow: `0 0 0 4px ${colors.background}`,
          },
        ]}
      >
        <View style={[styles.ring, { borderColor: colors[ink] }]} />
        <Text
          variant={rightToLeft ? 'caption' : 'heading'}
          weight="bold"
          tone={ink}
          maxFontSizeMultiplier={1}
        >
          {t(`tabs.${kind}`)}
        </Text>
      </Touchable>
      <ForgottenClockOutSheet {...forgottenSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TAB_BAR_OVERHANG * 2,
    height: TAB_BAR_OVERHANG * 2,
    borderRadius: TAB_BAR_OVERHANG,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    inset: 3,
    borderRadius: TAB_BAR_OVERHANG,
    borderWidth: 2,
  },
});
