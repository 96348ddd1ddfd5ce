import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CARD_RADIUS, GAP } from '../../themes/metrics';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { PhotoViewer } from './PhotoViewer';

/** A small photo, which opens large. It is not cropped, since a total is at a receipt's foot. */
export function PhotoPreview({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={t('attachment.open')}
        onPress={() => setOpen(true)}
        style={[styles.frame, { backgroundColor: colors.card }]}
      >
        <Image source={{ uri }} resizeMode="contain" style={styles.photo} />
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <Icon icon={Maximize} size={16} maxScale={1} />
        </View>
      </Touchable>
      {open && <PhotoViewer uri={uri} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  photo: { height: 200 },
  badge: {
    position: 'absolute',
    bottom: GAP,
    end: GAP,
    padding: 8,
    borderRadius: 16,
  },
});
