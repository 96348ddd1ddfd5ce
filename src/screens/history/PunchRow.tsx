import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Day, Punch } from '@lerem/core/attendance/model';
import { Chip } from '../../components/badges/Chip';
import { TextButton } from '../../components/buttons/TextButton';
import { Icon, useIconSize } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { CARD_PADDING, GAP } from '../../themes/metrics';
import { remarksOn, syncOf, verificationOf } from './punch-facts';
import { PUNCH_ICONS } from './punch-icons';

const ICON_SIZE = 18;

interface Props {
  punch: Punch;
  day: Day;
  onCorrect?(punchId: string): void;
}

export function PunchRow({ punch, day, onCorrect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { kind, deviceTime, proposal, withdrawn } = punch;
  const title = {
    variant: 'label',
    tone: withdrawn ? 'muted' : 'text',
    style: [styles.title, withdrawn && styles.struck],
  } satisfies ComponentProps<typeof Text>;
  const paddingStart = useIconSize(ICON_SIZE) + GAP;
  const writeTime = punch.date === day.date ? format.time : format.dateTime;
  return (
    <View style={styles.row}>
      <View style={styles.head}>
        <Icon
          icon={PUNCH_ICONS[kind]}
          tone="muted"
          size={ICON_SIZE}
          directional
        />
        <View style={styles.titles}>
          <Text {...title}>{t(`punchKind.${kind}`)}</Text>
          <Text {...title}>{writeTime(deviceTime, day.timezone)}</Text>
        </View>
      </View>
      <View style={[styles.facts, { paddingStart }]}>
        <View style={styles.chips}>
          <Chip {...verificationOf(punch)} />
          <Chip {...syncOf(punch)} />
        </View>
        {remarksOn(punch, format).map(({ label, tone }) => (
          <Text key={label} variant="small" tone={tone}>
            {label}
          </Text>
        ))}
        {onCorrect && (
          <TextButton
            inline
            label={t('day.correctPunch')}
            onPress={() => onCorrect(punch.id)}
          />
        )}
        {proposal &&
          proposal.status !== 'approved' &&
          punch.syncStatus === 'synced' && (
            <TextButton
              inline
              label={t('day.openRequest')}
              onPress={() =>
                navigation.navigate('RequestDetail', {
                  id: proposal.requestId,
                })
              }
            />
          )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
  head: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  facts: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
