import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { BoardMember } from '@lerem/core/api/team';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';

export function Flags({
  member,
  style,
}: {
  member: BoardMember;
  style?: ViewStyle;
}) {
  const { t } = useTranslation();
  const flags = [
    ...member.flags.map(flag => t(`trustFlag.${flag}`)),
    ...(member.sharedFace ? [t('trustFlag.shared_face')] : []),
    ...(member.forgotten ? [t('history.note.no_clock_out')] : []),
  ];
  if (flags.length === 0) {
    return null;
  }
  return (
    <View style={style}>
      {flags.map(flag => (
        <View key={flag} style={styles.flag}>
          <Icon icon={Flag} tone="waiting" size={13} />
          <Text variant="small" tone="waiting" style={styles.words}>
            {flag}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
  },
  words: { flexShrink: 1 },
});
