import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon, type Glyph } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useOnline } from '../../hooks/useOnline';
import { useSync } from '../../hooks/useSync';
import { useTheme } from '../../hooks/useTheme';
import { TIGHT_TEXT_SCALE } from '../../themes/metrics';
import type { Tone } from '../../themes/themes';
import type { SyncView } from '../../types/sync';
import { SyncSheet } from './SyncSheet';

export function SyncBadge() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sync = useSync();
  const { icon, tone } = lookOf(sync, useOnline());
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => {
          setOpen(true);
          sync.syncNow();
        }}
        style={styles.target}
      >
        <View style={[styles.pill, { backgroundColor: colors.input }]}>
          <Icon icon={icon} tone={tone} size={15} maxScale={TIGHT_TEXT_SCALE} />
          <Text
            variant="caption"
            weight="medium"
            tone={tone === 'good' ? 'text' : tone}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {tone === 'bad'
              ? t('sync.badgeFailed', { number: String(sync.failed.length) })
              : t('sync.badge', { number: String(sync.pendingCount) })}
          </Text>
        </View>
      </Touchable>
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function lookOf(sync: SyncView, online: boolean): { icon: Glyph; tone: Tone } {
  if (sync.pendingCount > 0) {
    return { icon: online ? CloudUpload : CloudOff, tone: 'waiting' };
  }
  if (sync.failed.length > 0) {
    return { icon: CloudAlert, tone: 'bad' };
  }
  return online
    ? { icon: CloudCheck, tone: 'good' }
    : { icon: CloudOff, tone: 'muted' };
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 26,
    paddingHorizontal: 10,
    borderRadius: 13,
  },
});
