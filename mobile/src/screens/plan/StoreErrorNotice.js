import Notice from '../../components/Notice';
import { getErrorMessage } from '../../utils/AppError';

/** Shows why the store's prices are missing. Renders nothing without `error`. */
export default function StoreErrorNotice({ error, onRetry }) {
  if (!error) {
    return null;
  }
  const action = error.code === 'billing_unavailable' ? undefined : { label: 'Retry', onPress: onRetry };
  return (
    <Notice icon="store-off-outline" action={action}>
      {getErrorMessage(error)}
    </Notice>
  );
}
