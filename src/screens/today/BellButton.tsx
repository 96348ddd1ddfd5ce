import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { useTheme } from '../../hooks/useTheme';
import { useUnreadCount } from '../../hooks/useUnreadCount';

export function BellButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          unread > 0
            ? t('today.bellUnread', { number: String(unread) })
            : t('today.bell')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {unread > 0 && (
        <View
          style={[
            styles.mark,
            { backgroundColor: colors.bad, borderColor: colors.background },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 8,
    end: 10,
    width: 11,
    height: 11,
    borderRadius: 6,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
