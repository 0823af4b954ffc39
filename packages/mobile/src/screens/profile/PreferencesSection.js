import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { OptionSheet } from '../../components/form/OptionSheet';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOpenLink } from '../../hooks/useOpenLink';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';

const THEME_ICONS = { dark: 'moon-outline', light: 'sunny-outline', system: 'phone-portrait-outline' };
const LANGUAGES = ['pt-BR', 'en'];

export function PreferencesSection() {
  const { t, i18n } = useTranslation();
  const openLink = useOpenLink();
  const currentTheme = usePreferencesStore((state) => state.theme);
  const themeOptions = Object.entries(THEME_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`profile.themes.${value}.label`),
    description: t(`profile.themes.${value}.description`),
  }));

  return (
    <Section title={t('profile.sections.preferences')}>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title={t('notifications.settings.title')}
          subtitle={t('profile.notificationsHint')}
          onPress={() => openLink('notifications/preferences')}
        />
        <OptionRow
          icon="contrast-outline"
          title={t('profile.theme')}
          options={themeOptions}
          value={currentTheme}
          onChange={(theme) => updatePreferences({ theme })}
        />
        <OptionRow
          icon="language-outline"
          title={t('profile.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={i18n.language}
          onChange={(language) => updatePreferences({ language })}
        />
      </ListCard>
    </Section>
  );
}

/** Shows the chosen option, and opens an `OptionSheet`. */
function OptionRow({ icon, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <ListRow icon={icon} title={sheetProps.title} subtitle={chosenOption.label} onPress={() => setIsOpen(true)} />
      <OptionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
