import CalendarDays from 'lucide-react-native/icons/calendar-days';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../components/badges/CountBadge';
import { Touchable } from '../components/buttons/Touchable';
import { Icon } from '../components/icons/Icon';
import { Text } from '../components/text/Text';
import { TIGHT_TEXT_SCALE } from '../themes/metrics';
import type { TabParams } from '../types/navigation';

const ICONS = {
  Today: House,
  History,
  Leave: TreePalm,
  Schedule: CalendarDays,
  Team: Users,
};

interface Props {
  name: keyof TabParams;
  selected: boolean;
  waiting: number;
  onPress(): void;
}

export function TabButton({ name, selected, waiting, onPress }: Props) {
  const { t } = useTranslation();
  const tab = t(`tabs.${name}`);
  const tone = selected ? 'good' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={
        waiting > 0 ? t('tabs.waiting', { tab, number: String(waiting) }) : tab
      }
      // The label has no room to grow; a long press shows it large instead.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab}
      onPress={onPress}
      style={styles.button}
    >
      <Icon
        icon={ICONS[name]}
        tone={tone}
        size={22}
        maxScale={TIGHT_TEXT_SCALE}
      />
      <Text
        variant="caption"
        weight={selected ? 'bold' : 'regular'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {tab}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={waiting} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', paddingTop: 11, gap: 2 },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: 4, start: '55%' },
});
