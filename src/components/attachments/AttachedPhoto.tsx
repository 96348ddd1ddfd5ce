import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { useAttachment } from '../../hooks/useAttachment';
import { failureMessage } from '../../i18n/messages';
import { Notice } from '../feedback/Notice';
import { PhotoPreview } from './PhotoPreview';

/** The photo that a request carries. */
export function AttachedPhoto({ id }: { id: string }) {
  const { t } = useTranslation();
  const { data, failure, refresh } = useAttachment(id);
  if (data) {
    return <PhotoPreview uri={data.photo} />;
  }
  return (
    <Notice
      icon={failure ? ImageOff : ImageIcon}
      tone="muted"
      title={t('attachment.photo')}
      body={failure ? failureMessage(failure) : t('common.loading')}
      action={
        failure ? { label: t('common.retry'), onPress: refresh } : undefined
      }
    />
  );
}
