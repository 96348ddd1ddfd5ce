import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_COMMENT } from '@lerem/core/api/decisions';
import { useDecisionForm } from '../../hooks/useDecisionForm';
import type { RequestKind } from '../../hooks/useRequestActions';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { Sheet } from '../sheets/Sheet';
import { FormExit } from './FormExit';
import { STATUS_LOOK } from './status-look';
import { TextField } from './TextField';

const VERDICTS = ['rejected', 'approved'] as const;
const VARIANTS = { rejected: 'danger', approved: 'primary' } as const;

/** Reject and Approve, each confirmed in a sheet that takes the comment. */
export function DecisionActions({
  kind,
  id,
}: {
  kind: RequestKind;
  id: string;
}) {
  const { t } = useTranslation();
  const { status, ...form } = useDecisionForm(kind, id);
  // Left open over another request, the sheet would seem to decide that one.
  const focused = useIsFocused();
  return (
    <>
      <ButtonRow>
        {VERDICTS.map(verdict => (
          <Button
            key={verdict}
            variant={VARIANTS[verdict]}
            icon={STATUS_LOOK[verdict].icon}
            label={t(`approvals.action.${verdict}`)}
            onPress={() => form.begin(verdict)}
          />
        ))}
      </ButtonRow>
      {status && (
        <Sheet
          visible={focused}
          title={t(`approvals.question.${status}`)}
          body={t('approvals.final')}
          onClose={form.close}
        >
          <TextField
            control={form.control}
            name="comment"
            label={t(`approvals.comment.${status}`)}
            max={MAX_COMMENT}
            multiline
          />
          <Button
            variant={VARIANTS[status]}
            label={t(`approvals.confirm.${status}`)}
            busy={form.busy}
            onPress={form.confirm}
          />
        </Sheet>
      )}
      <FormExit dirty={form.dirty} done={form.done} />
    </>
  );
}
