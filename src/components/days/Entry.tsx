import type { Tone } from '../../themes/themes';
import { Text } from '../text/Text';

interface Props {
  title: string;
  detail: string;
  tone?: Tone;
}

/** Two lines on a `DateCard`. */
export function Entry({ title, detail, tone = 'muted' }: Props) {
  return (
    <>
      <Text variant="small" weight="medium">
        {title}
      </Text>
      <Text variant="small" tone={tone}>
        {detail}
      </Text>
    </>
  );
}
