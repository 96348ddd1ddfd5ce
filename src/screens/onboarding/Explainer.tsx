import { StyleSheet } from 'react-native';
import { Page } from '../../components/layout/Page';
import { Row, type RowProps } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { Text } from '../../components/text/Text';

interface Props {
  intro: string;
  points: Pick<RowProps, 'icon' | 'title' | 'detail'>[];
}

export function Explainer({ intro, points }: Props) {
  return (
    <Page>
      <Text style={styles.intro}>{intro}</Text>
      <RowGroup>
        {points.map(point => (
          <Row key={point.title} iconTone="good" {...point} />
        ))}
      </RowGroup>
    </Page>
  );
}

const styles = StyleSheet.create({ intro: { marginVertical: 8 } });
