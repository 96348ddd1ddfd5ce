import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { GUTTER } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

/** Puts the icon of a button at either end on the gutter. */
const EDGE = 5;

export interface HeaderProps {
  /** Words, or a view of the screen's own such as Today's avatar and date. */
  title: ReactNode;
  subtitle?: string;
  exit?: 'back' | 'close' | 'none';
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  exit = 'back',
  actions,
}: HeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      {exit !== 'none' && (
        <IconButton
          icon={exit === 'back' ? ArrowLeft : X}
          directional
          label={t(`common.${exit}`)}
          onPress={navigation.goBack}
        />
      )}
      <View
        style={[
          styles.titles,
          exit === 'none' && styles.first,
          !actions && styles.last,
        ]}
      >
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle ? (
          <Text
            variant="small"
            tone="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: EDGE,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  titles: { flex: 1 },
  first: { paddingStart: GUTTER - EDGE },
  last: { paddingEnd: GUTTER - EDGE },
});
