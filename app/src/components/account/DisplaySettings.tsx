import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferencesStore, type Preferences } from '../../stores/preferences';
import { ChoiceRow, ListGroup, ListRow, Sheet, type IconName } from '../ui';

type PreferenceName = keyof Preferences;

const PREFERENCES: { [Name in PreferenceName]: { icon: IconName; options: Preferences[Name][] } } = {
  textSize: { icon: 'type', options: ['normal', 'large', 'largest'] },
  language: { icon: 'globe', options: ['system', 'ko', 'en'] },
  theme: { icon: 'moon', options: ['system', 'light', 'dark'] },
};

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const [openName, setOpenName] = useState<PreferenceName | null>(null);
  return (
    <>
      <ListGroup title={t('account.display.title')}>
        {(Object.keys(PREFERENCES) as PreferenceName[]).map((name) => (
          <ListRow
            key={name}
            icon={PREFERENCES[name].icon}
            title={t(`account.display.${name}`)}
            value={t(`account.display.options.${preferences[name]}`)}
            onPress={() => setOpenName(name)}
          />
        ))}
      </ListGroup>
      {openName && (
        <Sheet title={t(`account.display.${openName}`)} onClose={() => setOpenName(null)}>
          {PREFERENCES[openName].options.map((option) => (
            <ChoiceRow
              key={option}
              title={t(`account.display.options.${option}`)}
              isSelected={preferences[openName] === option}
              onPress={() => {
                usePreferencesStore.setState({ [openName]: option });
                setOpenName(null);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
