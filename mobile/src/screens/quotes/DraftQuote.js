import { areLinesLocked, buildQuoteSnapshot, findLatestQuote, getDefaultValidUntil } from '@hoistbook/domain';
import { useDispatch, useSelector } from 'react-redux';

import { previewBillingDocument } from '../../actions/documentActions';
import { saveDraft } from '../../actions/quoteActions';
import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useCompany, useCompanyToday } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectOrderCustomer, selectOrderVehicle } from '../../store/recordSelectors';
import { convertToLocalDate, parseLocalDate } from '../../utils/dateFormat';
import { formatOrderTitle } from '../../utils/textFormat';
import LinesCard from '../lines/LinesCard';
import DraftFooter from './DraftFooter';
import DraftNotice from './DraftNotice';
import { formatValidUntil } from './quoteDisplay';
import QuoteSummaryCard from './QuoteSummaryCard';

/** Shows the order's live lines as a quote. A stored validity date that has passed is replaced by the default one. */
export default function DraftQuote({ order, quoteId, storedValidUntil }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const { DateTimePicker } = useServices();
  const company = useCompany();
  const today = useCompanyToday();
  const customer = useSelector((state) => selectOrderCustomer(state, order));
  const vehicle = useSelector((state) => selectOrderVehicle(state, order));
  const draft = {
    id: quoteId,
    orderId: order.id,
    number: null,
    status: 'draft',
    lines: order.lines,
    total: order.total,
    validUntil: storedValidUntil >= today ? storedValidUntil : getDefaultValidUntil(company, today),
  };

  const [handleChangeDate] = useWriteAction(async () => {
    const date = await openOverlay(DateTimePicker, {
      title: 'Valid until',
      mode: 'date',
      value: parseLocalDate(draft.validUntil),
      minimumDate: parseLocalDate(today),
    });
    if (date) {
      await dispatch(saveDraft(order, { ...draft, validUntil: convertToLocalDate(date) }));
    }
  });

  const [handlePreview] = useAction(() => {
    const snapshot = buildQuoteSnapshot({ company, customer, vehicle, order, issuedAt: Date.now() });
    return dispatch(previewBillingDocument('quote', { ...draft, snapshot }));
  });

  return (
    <Screen
      title={findLatestQuote(order) ? 'Revised quote' : 'Draft quote'}
      subtitle={formatOrderTitle(order)}
      footer={!areLinesLocked(order) && <DraftFooter order={order} draft={draft} />}
    >
      <ScrollContent canRefresh>
        <QuoteSummaryCard order={order} quote={draft} status="draft" />
        <DraftNotice order={order} />
        <LinesCard order={order} />
        <Card isList>
          <ListRow
            icon="calendar-outline"
            title={`Valid until ${formatValidUntil(draft)}`}
            onPress={handleChangeDate}
          />
          <ListRow icon="file-eye-outline" title="Preview PDF" onPress={handlePreview} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
