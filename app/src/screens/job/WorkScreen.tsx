import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTabs } from '../../components/job/SectionTabs';
import { ActiveJobList, OwnQuoteList, PastJobList } from '../../components/job/WorkLists';
import { NotificationButton } from '../../components/notification/NotificationButton';
import { Screen, TabHeader } from '../../components/ui';

const SECTIONS = ['active', 'quotes', 'past'] as const;

export function WorkScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('active');
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader title={t('common.tabs.Work')}>
            <NotificationButton />
          </TabHeader>
          <SectionTabs
            values={SECTIONS}
            selected={section}
            getLabel={(value) => t(`job.work.section.${value}`)}
            onSelect={setSection}
          />
        </>
      }
    >
      {section === 'active' && <ActiveJobList />}
      {section === 'quotes' && <OwnQuoteList />}
      {section === 'past' && <PastJobList />}
    </Screen>
  );
}
