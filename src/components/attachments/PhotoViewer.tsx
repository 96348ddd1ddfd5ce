import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../buttons/IconButton';

const ZOOM = 2.5;

/** A photo on the whole screen, with a zoom for small print. */
export function PhotoViewer({
  uri,
  onClose,
}: {
  uri: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const width = useWindowDimensions().width * (zoomed ? ZOOM : 1);

  return (
    <Modal
      aria-label={t('attachment.photo')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.screen,
          {
            backgroundColor: colors.background,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View style={styles.bar}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <IconButton
            icon={zoomed ? ZoomOut : ZoomIn}
            label={t(zoomed ? 'attachment.zoomOut' : 'attachment.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
        </View>
        <ScrollView horizontal tabIndex={0}>
          <ScrollView
            nestedScrollEnabled
            tabIndex={0}
            contentContainerStyle={styles.centered}
          >
            <Image
              accessible
              aria-label={t('attachment.photo')}
              source={{ uri }}
              resizeMode="contain"
              style={{ width, height: (width * 4) / 3 }}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 5,
    paddingVertical: 8,
  },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
