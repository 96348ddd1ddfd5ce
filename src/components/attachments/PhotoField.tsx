import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { DraftPhoto } from '../../hooks/useDraftPhoto';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { Field } from '../inputs/Field';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';
import { Sheet } from '../sheets/Sheet';
import { PhotoPreview } from './PhotoPreview';
import { Viewfinder } from './Viewfinder';

/** A form's optional photo of a note or a receipt. */
export function PhotoField({
  label,
  photo,
}: {
  label: string;
  photo: DraftPhoto;
}) {
  const { t } = useTranslation();
  const [shooting, setShooting] = useState(false);

  function shoot() {
    Keyboard.dismiss();
    setShooting(true);
  }

  return (
    <Field label={label}>
      {photo.uri ? (
        <>
          <PhotoPreview uri={photo.uri} />
          <ButtonRow>
            <Button
              variant="outline"
              icon={Camera}
              label={t('attachment.retake')}
              onPress={shoot}
            />
            <Button
              variant="outline"
              icon={Trash}
              label={t('attachment.remove')}
              onPress={photo.remove}
            />
          </ButtonRow>
        </>
      ) : (
        <RowGroup>
          <Row
            icon={Camera}
            iconTone="good"
            title={t('attachment.add')}
            detail={t('attachment.audience')}
            onPress={shoot}
          />
        </RowGroup>
      )}
      <Sheet
        visible={shooting}
        title={t('attachment.add')}
        body={t('attachment.guide')}
        onClose={() => setShooting(false)}
      >
        <Viewfinder
          onCapture={async camera => {
            await photo.take(camera);
            setShooting(false);
          }}
        />
      </Sheet>
    </Field>
  );
}
