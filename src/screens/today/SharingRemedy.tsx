import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useLiveSharing } from '../../hooks/useLiveSharing';

/** Sits under the punch buttons, so that they never move beneath a thumb. */
export function SharingRemedy() {
  const { t } = useTranslation();
  const { status, start, fix } = useLiveSharing();
  if (status === 'on' || status === 'paused' || status === 'off') {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon={Radio}
        iconTone="waiting"
        title={t(`liveSharing.remedy.${status}`)}
        onPress={status === 'offered' ? start : fix}
      />
    </RowGroup>
  );
}
