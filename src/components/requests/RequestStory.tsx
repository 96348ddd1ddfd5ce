import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Approval } from '@lerem/core/api/approvals';
import { AttachedPhoto } from '../attachments/AttachedPhoto';
import { Card } from '../cards/Card';
import { SectionTitle } from '../text/SectionTitle';
import { Text } from '../text/Text';
import { RequestCard } from './RequestCard';
import { Timeline } from './Timeline';
import { WrittenText } from './WrittenText';

interface Props {
  request: Approval;
  /** What bears on the decision. */
  children?: ReactNode;
}

/** A request in full: what was asked, why, and what became of it. */
export function RequestStory({ request, children }: Props) {
  const { t } = useTranslation();
  const [label, written] =
    request.kind === 'leave'
      ? [t('leave.reason'), request.reason]
      : [t('requests.details'), request.details];
  return (
    <>
      <RequestCard request={request} />
      {written ? (
        <Card>
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <WrittenText>{written}</WrittenText>
        </Card>
      ) : null}
      {request.attachmentId && <AttachedPhoto id={request.attachmentId} />}
      {children}
      <SectionTitle>{t('timeline.title')}</SectionTitle>
      <Timeline request={request} />
    </>
  );
}
