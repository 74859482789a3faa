import type { OperatorAction } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';

/** Returns the function that opens what an action changed, or null when that has no screen of its own. */
export function useActionTargetLink({ kind, target_id: id }: OperatorAction): (() => void) | null {
  const navigation = useNavigation();
  switch (kind) {
    case 'approve_pro':
    case 'reject_pro':
    case 'suspend_pro':
    case 'restore_pro':
      return () => navigation.navigate('VerificationDetail', { proId: id });
    case 'complete_dispute':
    case 'refund_dispute':
      return () => navigation.navigate('DisputeDetail', { jobId: id });
    case 'save_material':
    case 'adjust_stock':
      return () => navigation.navigate('MaterialEditor', { materialId: id });
    case 'ship_order':
    case 'deliver_order':
    case 'cancel_order':
      return () => navigation.navigate('OrderDetail', { orderId: id });
    case 'hide_content':
    case 'dismiss_report':
      return () => navigation.navigate('ReportDetail', { reportId: id });
    default:
      return null;
  }
}
