import type { Job, JobAction } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import type { JobCommands } from '../../hooks/job/useJobCommands';
import { Button, Footer, type IconName } from '../ui';

interface FooterButton {
  action: JobAction | 'chat';
  label: string;
  icon: IconName;
  onPress: () => void;
  /** False for a button that only opens a form, which keeps a draft. */
  needsNetwork?: boolean;
}

interface JobFooterProps {
  job: Job;
  actions: JobAction[];
  commands: JobCommands;
}

/** The next step as the main button, and the other available step under it. Canceling is in the menu. */
export function JobFooter({ job, actions, commands }: JobFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const params = { jobId: job.id };

  const visit: FooterButton = {
    action: 'set_visit',
    label: t(job.visit_at === null ? 'job.action.setVisit' : 'job.action.changeVisit'),
    icon: 'calendar',
    onPress: () => navigation.navigate('VisitTime', params),
  };
  const start: FooterButton = {
    action: 'start',
    label: t('job.action.start'),
    icon: 'play',
    onPress: () => commands.openSheet('start'),
    needsNetwork: true,
  };
  const buttonsByPriority: FooterButton[] = [
    ...(job.visit_at === null ? [visit, start] : [start, visit]),
    {
      action: 'finish',
      label: t('job.action.finish'),
      icon: 'check',
      onPress: () => navigation.navigate('FinishJob', params),
    },
    {
      action: 'approve',
      label: t('job.action.approve'),
      icon: 'check',
      onPress: () => commands.openSheet('approve'),
      needsNetwork: true,
    },
    {
      action: 'review',
      label: t('job.action.review'),
      icon: 'star',
      onPress: () => navigation.navigate('Review', params),
    },
    {
      action: 'report',
      label: t('job.action.report'),
      icon: 'flag',
      onPress: () => navigation.navigate('ReportProblem', params),
    },
  ];
  const buttons = buttonsByPriority.filter(({ action }) => actions.some((allowed) => allowed === action));
  // A customer who waits for the professional has no step to take, and a report is never the main button.
  if (buttons[0]?.action === 'report') {
    buttons.unshift({
      action: 'chat',
      label: t('job.action.message'),
      icon: 'message-circle',
      onPress: commands.openChat,
    });
  }

  const isBlocked = ({ needsNetwork = false }: FooterButton): boolean => needsNetwork && !isOnline;
  return (
    <Footer hint={buttons.some(isBlocked) ? t('common.offline.action') : null}>
      {buttons.map((button, index) => {
        const isMain = index === 0;
        return (
          <Button
            key={button.action}
            label={button.label}
            variant={isMain ? 'primary' : 'plain'}
            endIcon={isMain ? button.icon : null}
            isDisabled={isBlocked(button)}
            onPress={button.onPress}
          />
        );
      })}
    </Footer>
  );
}
