import {
  approveJobContract,
  cancelJobContract,
  getThreadId,
  startJobContract,
  type Job,
} from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { playHaptic } from '../../lib/haptics';
import { useCallable } from '../core/useCallable';

type JobSheet = 'menu' | 'start' | 'approve' | 'cancel';

export interface JobCommands {
  sheet: JobSheet | null;
  openSheet: (sheet: JobSheet) => void;
  closeSheet: () => void;
  openChat: () => void;
  isPending: boolean;
  start: () => void;
  approve: () => void;
  cancel: (reason: string) => void;
}

/** The actions of Job detail that are confirmed in a sheet. A failure leaves the sheet open. */
export function useJobCommands(job: Job): JobCommands {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<JobSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  function confirmSuccess(): void {
    closeSheet();
    playHaptic('success');
  }
  const start = useCallable(startJobContract, { onSuccess: confirmSuccess });
  const cancel = useCallable(cancelJobContract, { onSuccess: confirmSuccess });
  const approve = useCallable(approveJobContract, {
    onSuccess: () => {
      confirmSuccess();
      if (navigation.isFocused()) navigation.navigate('Review', { jobId: job.id });
    },
  });

  return {
    sheet,
    openSheet: setSheet,
    closeSheet,
    openChat: () => navigation.navigate('Chat', { threadId: getThreadId(job.request_id, job.pro_id) }),
    isPending: start.isPending || approve.isPending || cancel.isPending,
    start: () => start.run({ job_id: job.id }),
    approve: () => approve.run({ job_id: job.id }),
    cancel: (reason) => cancel.run({ job_id: job.id, reason }),
  };
}
