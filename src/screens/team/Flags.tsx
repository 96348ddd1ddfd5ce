import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardMember } from '@lerem/core/api/team';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';

export function Flags({ member }: { member: BoardMember }) {
  const { t } = useTranslation();
  const flags = member.sharedFace
    ? ([...member.flags, 'shared_face'] as const)
    : member.flags;
  return flags.map(flag => (
    <View key={flag} style={styles.flag}>
      <Icon icon={Flag} tone="waiting" size={13} />
      <Text variant="small" tone="waiting" style={styles.words}>
        {t(`trustFlag.${flag}`)}
      </Text>
    </View>
  ));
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
