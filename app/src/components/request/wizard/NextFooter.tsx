import { getMaterialsTotal, type MaterialLine } from '@bulbit/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../hooks/core/useIsOnline';
import { useIsStacked } from '../../../hooks/ui/typography';
import { formatPreferredDates } from '../../../lib/request/details';
import { type RequestDraft } from '../../../lib/request/draft';
import { advanceFrom, findCurrentProblem } from '../../../lib/request/draftNavigation';
import { updateDraft } from '../../../stores/request/draft';
import { Amount, Button, Footer } from '../../ui';

interface NextFooterProps {
  draft: RequestDraft;
  lines: MaterialLine[];
  isGuarded: boolean;
}

/** The pinned button of every question before the review. */
export function NextFooter({ draft, lines, isGuarded }: NextFooterProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const problem = findCurrentProblem(draft, useIsOnline());
  const { question, tasks, preferredDates } = draft;
  const photoCount = draft.photoIds.length;
  const isSkipping = question === 'photos' && photoCount === 0;

  function renderDetail(): ReactNode {
    if (problem || isSkipping || isStacked) return undefined;
    if (question === 'tasks') return t('request.wizard.tasks.selectedCount', { taskCount: tasks.length });
    if (question === 'photos') return t('request.wizard.photos.count', { count: photoCount });
    if (question === 'dates' && preferredDates)
      return formatPreferredDates(preferredDates, preferredDates.length > 2 ? 'day' : 'dayWeekday');
    if (question === 'materials' && lines.length > 0)
      return <Amount krw={getMaterialsTotal(lines)} size="small" />;
    return undefined;
  }

  return (
    <Footer hint={problem && t(`request.wizard.problem.${problem}`)}>
      <Button
        label={t(isSkipping ? 'request.wizard.photos.skip' : 'common.next')}
        variant={isSkipping ? 'outline' : 'primary'}
        detail={renderDetail()}
        isDisabled={problem !== null}
        isGuarded={isGuarded}
        haptic="step"
        onPress={() => updateDraft((latest) => advanceFrom(latest, question))}
      />
    </Footer>
  );
}
