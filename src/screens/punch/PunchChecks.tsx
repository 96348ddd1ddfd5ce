import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Icon, useIconSize, type Glyph } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import type { PunchPlace, PunchState } from '../../types/punch';

type Underway = Exclude<PunchState, { step: 'done' | 'refused' }>;

/** The three checks of a punch, ticked off as they pass. */
export function PunchChecks({ state }: { state: Underway }) {
  const { t } = useTranslation();
  const checking = state.step === 'checking';
  const next =
    state.step === 'locating' ? 'punch.siteWaiting' : 'punch.takePhotoToFinish';
  useAnnouncement(
    state.step === 'ready' ? t('punch.takePhotoToFinish') : undefined,
  );
  return (
    <Card style={styles.card}>
      {state.step === 'locating' ? (
        <Locating accuracyM={state.accuracyM} />
      ) : (
        <Located {...state.place} />
      )}
      <Check
        icon={checking ? null : ScanFace}
        title={t('punch.faceCheck')}
        detail={t(checking ? 'punch.checking' : next)}
      />
    </Card>
  );
}

function Locating({ accuracyM }: { accuracyM: number | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Check
        icon={null}
        title={t('punch.locating')}
        detail={
          accuracyM === null
            ? t('punch.locatingHelp')
            : t('punch.improving', { distance: format.distance(accuracyM) })
        }
      />
      <Check
        icon={MapPin}
        title={t('punch.site')}
        detail={t('punch.siteWaiting')}
      />
    </>
  );
}

function Located({ accuracyM, site }: PunchPlace) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Check
        icon={CircleCheck}
        title={t('punch.located')}
        detail={t('punch.accuracy', { distance: format.distance(accuracyM) })}
      />
      {site ? (
        <Check
          icon={CircleCheck}
          title={t('punch.inside', { site: format.isolate(site.name) })}
          detail={t('punch.fromCentre', {
            distance: format.distance(site.metresFromCentre),
          })}
        />
      ) : (
        <Check
          icon={CircleCheck}
          title={t('punch.away')}
          detail={t('punch.awayHelp')}
        />
      )}
    </>
  );
}

interface CheckProps {
  /** Null while the check runs. */
  icon: Glyph | null;
  title: string;
  detail: string;
}

function Check({ icon, title, detail }: CheckProps) {
  const { colors } = useTheme();
  const width = useIconSize(20);
  return (
    <View style={styles.check}>
      {icon ? (
        <Icon icon={icon} tone={icon === CircleCheck ? 'good' : 'text'} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.good} style={{ width }} />
      )}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  check: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
