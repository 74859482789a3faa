import type { SpaceType } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAutoAdvance } from '../../../hooks/request/useWizardNavigation';
import { useIsStacked } from '../../../hooks/ui/typography';
import { setAnswers } from '../../../lib/request/draftChanges';
import { updateDraft } from '../../../stores/request/draft';
import { AdaptiveRow, ChoiceRow, ChoiceTile, Column } from '../../ui';

const TILE_ROWS = [
  ['apartment', 'house'],
  ['office', 'shop'],
] as const;

export function SpaceStep({ spaceType }: { spaceType: SpaceType | null }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const advance = useAutoAdvance('space');
  const Choice = isStacked ? ChoiceRow : ChoiceTile;

  function selectSpace(selected: SpaceType): void {
    updateDraft((draft) => setAnswers(draft, { spaceType: selected }));
    advance();
  }

  return (
    <Column role="radiogroup" gap="md">
      {TILE_ROWS.map((row) => (
        <AdaptiveRow key={row[0]} gap="md" align="stretch">
          {row.map((option) => (
            <Choice
              key={option}
              illustration={`space_${option}`}
              title={t(`common.space.${option}`)}
              description={t(`request.wizard.space.${option}`)}
              isSelected={spaceType === option}
              onPress={() => selectSpace(option)}
              style={!isStacked && styles.tile}
            />
          ))}
        </AdaptiveRow>
      ))}
      <ChoiceRow
        illustration="space_other"
        title={t('common.space.other')}
        isSelected={spaceType === 'other'}
        onPress={() => selectSpace('other')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
