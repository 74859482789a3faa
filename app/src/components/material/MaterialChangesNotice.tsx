import type { MaterialChange } from '@bulbit/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatKrw } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { Notice } from '../ui';

interface MaterialChangesNoticeProps {
  changes: MaterialChange[];
  /** Small buttons under the text. */
  children?: ReactNode;
}

/** Says what changed in the catalog. Renders nothing without changes. */
export function MaterialChangesNotice({
  changes,
  children,
}: MaterialChangesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (changes.length === 0) return null;
  const sentences = changes.map(({ kind, previous, current }) =>
    t(`material.changes.${kind}`, {
      name: localizeText(previous.name),
      previous: formatKrw(previous.price_krw),
      current: current && formatKrw(current.price_krw),
      quantity: current?.quantity,
    }),
  );
  return (
    <Notice tone="warning" title={t('material.changes.title')} text={sentences.join('\n')}>
      {children}
    </Notice>
  );
}
