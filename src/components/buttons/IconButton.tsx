import { StyleSheet } from 'react-native';
import { TIGHT_TEXT_SCALE } from '../../themes/metrics';
import type { Tone } from '../../themes/themes';
import { Icon, type Glyph } from '../icons/Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  label: string;
  onPress(): void;
  tone?: Tone;
  directional?: boolean;
  disabled?: boolean;
}

export function IconButton({ label, onPress, disabled, ...icon }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <Icon size={22} maxScale={TIGHT_TEXT_SCALE} {...icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
