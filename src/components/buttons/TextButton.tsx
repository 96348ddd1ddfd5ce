import { StyleSheet } from 'react-native';
import type { Tone } from '../../themes/themes';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
}

/** A quiet action, in words alone. */
export function TextButton({ label, onPress, tone = 'good', disabled }: Props) {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <Text variant="small" weight="bold" tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', justifyContent: 'center' },
});
