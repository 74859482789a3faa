import { reportContentContract, reportFormSchema, type ReportTarget } from '@bulbit/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '../../lib/i18n';
import { showToast } from '../../lib/toast';
import { useCallable } from '../core/useCallable';
import { useUser } from '../core/useUser';

interface ReportForm {
  control: Control<z.input<typeof reportFormSchema>>;
  /** False for a customer who reports another customer's review, since the two never meet. */
  canBlock: boolean;
  isPending: boolean;
  submit: () => void;
}

export function useReportForm(target: ReportTarget, onSent: () => void): ReportForm {
  const { role } = useUser();
  const [reportId] = useState(randomUUID);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '', should_block: false },
  });
  const report = useCallable(reportContentContract, {
    onSuccess() {
      showToast({ kind: 'success', text: i18n.t('operator.report.sent') });
      onSent();
    },
  });
  return {
    control,
    canBlock: target.kind !== 'review' || role === 'pro',
    isPending: report.isPending,
    submit: () => void handleSubmit((values) => report.run({ ...values, report_id: reportId, target }))(),
  };
}
