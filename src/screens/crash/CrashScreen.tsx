import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Message } from '../../components/feedback/Message';
import { Appearance } from '../../components/layout/Appearance';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { THEMES } from '../../themes/themes';

interface Props {
  when: 'starting' | 'running';
  /** The choice is in storage, so a failed start does not know it. */
  theme?: keyof typeof THEMES;
  onRestart(): void;
}

/** Needs neither the store nor the navigator, since either may be what broke. */
export function CrashScreen({ when, theme = 'dark', onRestart }: Props) {
  const { t, i18n } = useTranslation();
  return (
    <Appearance theme={THEMES[theme]} direction={i18n.dir()}>
      <Screen
        footer={<Button label={t('crash.restart')} onPress={onRestart} />}
      >
        <Page>
          <Message
            icon={TriangleAlert}
            tone="bad"
            title={t(`crash.${when}.title`)}
            body={t(`crash.${when}.body`)}
          />
        </Page>
      </Screen>
    </Appearance>
  );
}
