import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { SectionTitle } from '../../components/text/SectionTitle';
import { Text } from '../../components/text/Text';
import { useDevice } from '../../hooks/useRuntime';
import { AccountRows } from './AccountRows';
import { LocationRows } from './LocationRows';
import { PreferenceRows } from './PreferenceRows';
import { ProfileSummary } from './ProfileSummary';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { info } = useDevice();
  return (
    <Screen title={t('settings.title')}>
      <Page>
        <ProfileSummary />
        <PreferenceRows />
        <SectionTitle>{t('settings.sharing')}</SectionTitle>
        <LocationRows />
        <SectionTitle>{t('settings.account')}</SectionTitle>
        <AccountRows />
        <SignOutButton />
        <Text variant="caption" tone="muted" centered>
          {t('settings.version', { version: info.appVersion })}
        </Text>
      </Page>
    </Screen>
  );
}
