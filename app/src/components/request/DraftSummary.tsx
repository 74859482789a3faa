import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../lib/format';
import { formatDraftTasks } from '../../lib/request/answerSummaries';
import type { RequestDraft } from '../../lib/request/draft';
import { getStepNumber, STEP_COUNT } from '../../lib/request/draftNavigation';
import { IconTile, ItemRow, Badge } from '../ui';

export function DraftSummary({ draft }: { draft: RequestDraft }): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemRow
      leading={<IconTile name="edit-3" size={52} tone="warning" />}
      title={t('request.draft.title')}
      description={joinParts([
        draft.spaceType && t(`common.space.${draft.spaceType}`),
        formatDraftTasks(draft),
      ])}
      trailing={
        <Badge label={t('request.draft.step', { step: getStepNumber(draft.question), total: STEP_COUNT })} />
      }
    />
  );
}
