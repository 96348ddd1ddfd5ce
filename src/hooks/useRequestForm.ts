import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import {
  requestForm,
  takesPhoto,
  type RequestForm,
} from '@lerem/core/api/requests';
import { requestsApi } from '../redux/endpoints/requests';
import { useDraftPhoto } from './useDraftPhoto';
import { outcomeOf } from './useRemote';
import { useSubmission } from './useSubmission';

const resolver = zodResolver(
  requestForm.pick({ type: true, title: true, details: true, forDate: true }),
  { error: () => 'required' },
);

export function useRequestForm(preset?: Pick<RequestForm, 'type' | 'title'>) {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { title: '', details: '', forDate: null, ...preset },
  });
  const photo = useDraftPhoto();
  const [create] = requestsApi.useSendRequestMutation();
  const { submission, send } = useSubmission<Omit<RequestForm, 'id'>>(
    'request',
    sent => outcomeOf(create(sent)),
  );
  const [type, forDate] = useWatch({ control, name: ['type', 'forDate'] });
  const { title, details } = formState.dirtyFields;

  return {
    control,
    type,
    forDate,
    setDate: (date: string | null) => setValue('forDate', date),
    dirty: Boolean(title || details || photo.id),
    photo,
    submission,
    submit: handleSubmit(fields =>
      send({
        ...fields,
        attachmentId: takesPhoto(type) ? photo.id : undefined,
      }),
    ),
  };
}
