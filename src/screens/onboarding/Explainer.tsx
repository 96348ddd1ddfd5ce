import { StyleSheet } from 'react-native';
import { Page } from '../../components/layout/Page';
import { Row, type RowProps } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { Text } from '../../components/text/Text';
import { useLargeText } from '../../components/text/useLargeText';

interface Props {
  intro: string;
  points: Pick<RowProps, 'icon' | 'title' | 'detail'>[];
}

export function Explainer({ intro, points }: Props) {
  const largeText = useLargeText();
  return (
    <Page>
      <Text style={styles.intro}>{intro}</Text>
      <RowGroup>
        {points.map(({ icon, ...words }) => (
          <Row
            key={words.title}
            icon={largeText ? undefined : icon}
            iconTone="good"
            {...words}
          />
        ))}
      </RowGroup>
    </Page>
  );
}

const styles = StyleSheet.create({ intro: { marginVertical: 8 } });
