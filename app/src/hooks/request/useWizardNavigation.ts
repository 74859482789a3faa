import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { playHaptic } from '../../lib/haptics';
import type { QuestionId, RequestDraft } from '../../lib/request/draft';
import { advanceFrom, goToPreviousQuestion, listQuestions } from '../../lib/request/draftNavigation';
import { updateDraft } from '../../stores/request/draft';
import { useAndroidBack } from '../ui/useAndroidBack';

/** Long enough to see the check mark, and short enough not to feel like a wait. */
const AUTO_ADVANCE_DELAY_MS = 260;

interface WizardNavigation {
  /** 1 when the current question was reached forward, and -1 when backward. */
  direction: 1 | -1;
  isFirstQuestion: boolean;
  /** Goes one question back, or closes the wizard on the first. */
  goBack: () => void;
  close: () => void;
}

export function useWizardNavigation(draft: RequestDraft): WizardNavigation {
  const navigation = useNavigation();
  const { question } = draft;
  const questions = listQuestions(draft);
  const isFirstQuestion = question === questions[0];

  const [transition, setTransition] = useState<{ question: QuestionId; direction: 1 | -1 }>({
    question,
    direction: 1,
  });
  if (transition.question !== question) {
    const isForward = questions.indexOf(question) > questions.indexOf(transition.question);
    setTransition({ question, direction: isForward ? 1 : -1 });
  }

  function goBack(): void {
    if (isFirstQuestion) return navigation.goBack();
    playHaptic('step');
    updateDraft(goToPreviousQuestion);
  }
  useAndroidBack(goBack, useIsFocused());

  return { direction: transition.direction, isFirstQuestion, goBack, close: navigation.goBack };
}

/** Returns the function that advances from `question` once its selection has shown. */
export function useAutoAdvance(question: QuestionId): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () => updateDraft((draft) => advanceFrom(draft, question)),
      AUTO_ADVANCE_DELAY_MS,
    );
  };
}
