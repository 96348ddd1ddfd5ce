import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../../components/icons/Mark';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useLargeText } from '../../components/text/useLargeText';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { LanguageLinks } from './LanguageLinks';

/** The frame of the screens before sign-in: the mark above, languages below. */
export function Entrance({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  // On a small phone the form needs the mark's room to stay above the keyboard.
  const typing = useKeyboardShown();
  const largeText = useLargeText();
  return (
    <Screen>
      <Page style={styles.page}>
        <View style={styles.brand}>
          {!typing && (
            <>
              {!largeText && <Mark size={82} />}
              <Text role="heading" variant="display" maxFontSizeMultiplier={1}>
                {t('common.appName')}
              </Text>
            </>
          )}
        </View>
        {children}
        <View style={styles.foot}>
          <LanguageLinks />
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: 24, gap: 14 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 16,
  },
  foot: { flexGrow: 1, justifyContent: 'flex-end' },
});
