import { useFormat } from '../../hooks/useFormat';
import { Text } from '../text/Text';

/** What someone typed, each line in its own direction. */
export function WrittenText({ children }: { children: string }) {
  const format = useFormat();
  return (
    <Text selectable>
      {children.split('\n').map(format.isolate).join('\n')}
    </Text>
  );
}
