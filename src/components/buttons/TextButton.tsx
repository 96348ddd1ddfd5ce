import { StyleSheet } from 'react-native';
import type { Tone } from '../../themes/themes';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
  /** It reads as the last line of the words above it, and takes no more room. */
  inline?: boolean;
  maxScale?: number;
}

/** A quiet action, in words alone. */
export function TextButton({
  label,
  onPress,
  tone = 'good',
  disabled,
  inline,
  maxScale = 2,
}: Props) {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, inline && styles.inline]}
    >
      <Text
        variant="small"
        weight="bold"
        tone={tone}
        centered={!inline}
        maxFontSizeMultiplier={maxScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', justifyContent: 'center' },
  inline: {
    alignSelf: 'flex-start',
    paddingVertical: 11,
    marginTop: -6,
    marginBottom: -11,
  },
});
