import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { listEarlierAnswers } from '../../../lib/request/answerSummaries';
import type { RequestDraft } from '../../../lib/request/draft';
import { jumpToQuestion } from '../../../lib/request/draftNavigation';
import { updateDraft } from '../../../stores/request/draft';
import { Chip, ChipScroller } from '../../ui';

/** The earlier answers on one line. Each returns to its question. */
export function AnswerChips({ draft }: { draft: RequestDraft }): ReactElement | null {
  const { t } = useTranslation();
  const answers = listEarlierAnswers(draft);
  if (answers.length === 0) return null;
  return (
    <View style={styles.line}>
      <ChipScroller>
        {answers.map(({ question, text }) => (
          <Chip
            key={question}
            icon="check"
            iconColor="success"
            label={text}
            accessibilityLabel={t('request.wizard.changeAnswer', { label: text })}
            onPress={() => updateDraft((latest) => jumpToQuestion(latest, question))}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

// The question below brings its own top padding, which replaces the screen's gap.
const styles = StyleSheet.create({ line: { paddingTop: SPACE.md, marginBottom: -SPACE.xl } });
