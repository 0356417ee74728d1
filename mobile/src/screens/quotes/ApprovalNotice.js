import Notice from '../../components/Notice';
import { useApprovalNotice } from './useApprovalNotice';

export default function ApprovalNotice({ order }) {
  const notice = useApprovalNotice(order);
  return (
    notice && (
      <Notice icon="alert-outline" action={notice.action}>
        {notice.message}
      </Notice>
    )
  );
}
