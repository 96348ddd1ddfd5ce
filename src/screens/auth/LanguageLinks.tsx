import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANGUAGES } from '@lerem/core/api/fields';
import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/text/Text';
import { usePreferences } from '../../hooks/usePreferences';
import { LANGUAGE_NAMES } from '../../i18n/languages';

export function LanguageLinks() {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.language')}
      style={styles.links}
    >
      {LANGUAGES.map(option => {
        const chosen = option === language;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => setLanguage(option)}
            style={styles.link}
          >
            <Text
              weight={chosen ? 'bold' : 'regular'}
              tone={chosen ? 'good' : 'muted'}
            >
              {LANGUAGE_NAMES[option]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: 13 },
});
