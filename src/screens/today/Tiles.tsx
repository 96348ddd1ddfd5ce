import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { GAP } from '../../themes/metrics';

const TILES = [
  ['Schedule', CalendarDays],
  ['Requests', FileText],
  ['Payslips', Wallet],
] as const;
const NARROWEST_TILE = 84;

export function Tiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flexBasis = NARROWEST_TILE * useWindowDimensions().fontScale;
  return (
    <View style={styles.tiles}>
      {TILES.map(([route, icon]) => (
        <Card
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon icon={icon} tone="good" size={22} />
          <Text variant="caption" weight="medium" centered>
            {t(`today.tiles.${route}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { flexGrow: 1, alignItems: 'center', gap: 3, paddingHorizontal: 4 },
});
