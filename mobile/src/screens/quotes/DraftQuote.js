import { areLinesLocked, buildDraftQuote, findApprovedQuote, findLatestQuote } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { discardDraft, saveDraft } from '../../actions/quoteActions';
import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useCompany, useCompanyToday } from '../../hooks/useCompany';
import { useShareDocument } from '../../hooks/useShareDocument';
import { useWriteAction } from '../../hooks/useWriteAction';
import { convertToLocalDate, parseLocalDate } from '../../utils/dateFormat';
import { formatOrderTitle } from '../../utils/textFormat';
import { showToast } from '../../utils/toast';
import LinesCard from '../lines/LinesCard';
import ApprovalPill from './ApprovalPill';
import DraftFooter from './DraftFooter';
import DraftNotice from './DraftNotice';
import { DraftFindingsCard } from './FindingsCards';
import { formatValidUntil } from './quoteDisplay';
import QuoteSummaryCard from './QuoteSummaryCard';

/** Shows the order's live lines as a quote. */
export default function DraftQuote({ order, quoteId }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const { DateTimePicker } = useServices();
  const company = useCompany();
  const today = useCompanyToday();
  const { previewDocument } = useShareDocument();
  const draft = buildDraftQuote(order, { id: quoteId, company, today });
  const isStored = order.quotes.some((quote) => quote.id === quoteId);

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

  const [handlePreview] = useAction(() => previewDocument({ kind: 'quote', order, record: draft }));

  const [handleDiscard] = useWriteAction(async () => {
    await dispatch(discardDraft(draft));
    showToast('Draft discarded. The order keeps its lines.');
    navigation.goBack();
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
        <LinesCard
          order={order}
          renderBadge={(lines) => findApprovedQuote(order) && <ApprovalPill order={order} lines={lines} />}
        />
        <DraftFindingsCard order={order} />
        <Card isList>
          <ListRow
            icon="calendar-outline"
            title={`Valid until ${formatValidUntil(draft)}`}
            onPress={handleChangeDate}
          />
          <ListRow icon="file-eye-outline" title="Preview PDF" onPress={handlePreview} />
          {isStored && <ListRow icon="delete-outline" title="Discard draft" onPress={handleDiscard} />}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
