import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FieldError } from '../../components/inputs/FieldError';
import { Headline } from '../../components/text/Headline';
import { useBusy } from '../../hooks/useBusy';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { isolate } from '../../i18n/bidi';
import { wrappableAddress } from '../../i18n/names';
import { Entrance } from './Entrance';

export function NoProfileScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const session = useSession();
  const rightToLeft = useRightToLeft();
  const [stillMissing, setStillMissing] = useState(false);
  const email = isolate(
    session.status === 'no_profile' ? wrappableAddress(session.email) : '',
    rightToLeft,
  );

  const [check, busy] = useBusy(async () => {
    setStillMissing(false);
    const failure = await session.checkProfile();
    // A profile that was found has closed this screen by now.
    setStillMissing(!failure);
    if (failure) {
      toast.failure(failure);
    }
  });

  return (
    <Entrance>
      <Headline
        title={t('errors.no_profile')}
        body={t('noProfile.body', { email })}
      />
      {stillMissing && <FieldError message={t('noProfile.stillMissing')} />}
      <Button label={t('noProfile.check')} busy={busy} onPress={check} />
      <Button
        variant="outline"
        label={t('noProfile.otherEmail')}
        onPress={session.signOut}
      />
    </Entrance>
  );
}
