import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  isLast?: boolean;
  onStep(step: -1 | 1): void;
  onTitlePress?(): void;
}

/** Steps through months, weeks or days. */
export function Pager({
  title,
  previousLabel,
  nextLabel,
  isLast,
  onStep,
  onTitlePress,
}: Props) {
  const [stepped, setStepped] = useState(false);
  useAnnouncement(stepped ? title : undefined);

  function step(by: -1 | 1) {
    setStepped(true);
    onStep(by);
  }

  const words = (
    <Text
      variant="heading"
      centered
      maxFontSizeMultiplier={1.4}
      style={styles.words}
    >
      {title}
    </Text>
  );
  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        directional
        label={previousLabel}
        onPress={() => step(-1)}
      />
      {onTitlePress ? (
        <Touchable onPress={() => onTitlePress()} style={styles.title}>
          {words}
          <Icon icon={ChevronDown} tone="muted" size={16} />
        </Touchable>
      ) : (
        <View style={styles.title}>{words}</View>
      )}
      <IconButton
        icon={ChevronRight}
        directional
        label={nextLabel}
        disabled={isLast}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -10,
    marginVertical: -7,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  words: { flexShrink: 1 },
});
