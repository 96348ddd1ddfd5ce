import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@lerem/core/api/fields';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import { usePermission } from '../../hooks/usePermission';
import { usePreferences } from '../../hooks/usePreferences';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { changePermission } from './change-permission';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function PreferenceRows() {
  const { t } = useTranslation();
  const { language, theme, reminders, setLanguage, setTheme, setReminders } =
    usePreferences();
  const notifications = usePermission('notifications');
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon={Languages}
          title={t('settings.language')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setChoosing(true)}
        />
        <SwitchRow
          icon={Moon}
          title={t('settings.darkTheme')}
          value={theme === 'dark'}
          onChange={dark => setTheme(dark ? 'dark' : 'light')}
        />
        <SwitchRow
          icon={AlarmClock}
          title={t('settings.reminders')}
          detail={t('settings.remindersHelp')}
          value={reminders}
          onChange={setReminders}
        />
        {(notifications.status === 'denied' ||
          notifications.status === 'blocked') && (
          <Row
            icon={BellOff}
            iconTone="waiting"
            title={t('settings.notificationsOff')}
            detail={t('settings.notificationsOffHelp')}
            detailTone="waiting"
            onPress={() => changePermission(notifications)}
          />
        )}
      </RowGroup>
      <ChoiceSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('settings.language')}
        body={t('settings.languageHelp')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
    </>
  );
}
