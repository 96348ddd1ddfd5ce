import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useBusy } from '../../hooks/useBusy';
import { useSession } from '../../hooks/useSession';
import { useSync } from '../../hooks/useSync';

export function SignOutButton() {
  const { t } = useTranslation();
  const { pendingCount } = useSync();
  const [signOut, busy] = useBusy(useSession().signOut);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={t('settings.signOut')}
        onPress={() => setAsking(true)}
        style={styles.button}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('settings.signOutTitle')}
        body={t('settings.signOutBody')}
        confirmLabel={t('settings.signOut')}
        busy={busy}
        onConfirm={signOut}
      >
        {pendingCount > 0 && (
          <Notice
            icon={CloudUpload}
            tone="waiting"
            title={t('settings.unsent', { count: pendingCount })}
            body={t('settings.unsentHelp')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 10 } });
