import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../components/badges/Avatar';
import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { useDevice } from '../../hooks/useRuntime';
import { useTodayDate } from '../../hooks/useTodayDate';
import { firstNameOf } from '../../i18n/names';
import { TIGHT_TEXT_SCALE, USUAL_WIDTH } from '../../themes/metrics';
import type { TodayView } from '../../types/attendance';
import { toneOf } from './status-look';

/** The avatar, which opens Settings, with the date and the latest punch. */
export function Greeting({ today }: { today: TodayView | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { clock } = useDevice();
  const { name } = useProfile();
  const date = useTodayDate();
  const { width, fontScale } = useWindowDimensions();
  // Arabic and Sorani have no short names for the weekdays.
  const needed = useRightToLeft() ? USUAL_WIDTH : 300;
  const isCramped = width < needed * Math.min(fontScale, TIGHT_TEXT_SCALE);

  function latest(): string {
    const status = today?.status;
    if (status?.state === 'on_shift') {
      return t('today.inAt', {
        time: format.recentTime(status.in.deviceTime, clock.now()),
      });
    }
    if (status?.state === 'on_break') {
      return t('today.breakSince', {
        time: format.recentTime(status.since, clock.now()),
      });
    }
    return status?.since && format.dateOf(status.since) === date
      ? t('today.outAt', { time: format.time(status.since) })
      : t('today.hello', { name: format.isolate(firstNameOf(name)) });
  }

  return (
    <View style={styles.greeting}>
      <Touchable
        aria-label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={name} presence={today && toneOf(today)} />
      </Touchable>
      <View style={styles.words}>
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {isCramped ? format.date(date) : format.weekdayDate(date)}
        </Text>
        <Text
          variant="small"
          tone="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {latest()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  avatar: { alignItems: 'flex-start', justifyContent: 'center' },
  words: { flex: 1, marginEnd: 6 },
});
