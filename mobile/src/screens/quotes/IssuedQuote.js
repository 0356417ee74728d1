import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/lists/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useAction } from '../../hooks/useAction';
import { useCompanyToday } from '../../hooks/useCompany';
import { useShareDocument } from '../../hooks/useShareDocument';
import { formatOrderTitle } from '../../utils/textFormat';
import SuggestedReminderRow from '../reminders/SuggestedReminderRow';
import ApprovalCard from './ApprovalCard';
import { QuoteFindingsCard } from './FindingsCards';
import IssuedQuoteNotice from './IssuedQuoteNotice';
import { formatQuoteName, getDisplayStatus } from './quoteDisplay';
import QuoteLinesCards from './QuoteLinesCards';
import QuoteSummaryCard from './QuoteSummaryCard';
import { useQuoteActions } from './useQuoteActions';

export default function IssuedQuote({ order, quote }) {
  const { shareDocument, previewDocument } = useShareDocument();
  const status = getDisplayStatus(order, quote, useCompanyToday());
  const actions = useQuoteActions(order, quote, status);
  const isNumbered = quote.number !== null;
  const [handleShare] = useAction(() => shareDocument({ kind: 'quote', order, record: quote }));
  const [handlePreview] = useAction(() => previewDocument({ kind: 'quote', order, record: quote }));

  const buttons = actions.map((action) => (
    <Button key={action.label} variant={action === actions.at(-1) ? 'primary' : 'secondary'} onPress={action.onPress}>
      {action.label}
    </Button>
  ));

  return (
    <Screen
      title={isNumbered ? `Quote ${quote.number}` : formatQuoteName(quote)}
      subtitle={formatOrderTitle(order)}
      actions={isNumbered && <IconButton icon="share-variant-outline" label="Share PDF" onPress={handleShare} />}
      footer={buttons.length > 0 && <Columns>{buttons}</Columns>}
    >
      <ScrollContent canRefresh>
        <QuoteSummaryCard order={order} quote={quote} status={status} />
        <IssuedQuoteNotice order={order} quote={quote} status={status} />
        {status === 'sent' && (
          <Card isList>
            <SuggestedReminderRow order={order} kind="quoteFollowUp" />
          </Card>
        )}
        {quote.status === 'accepted' && <ApprovalCard order={order} quote={quote} />}
        <QuoteLinesCards order={order} quote={quote} />
        <QuoteFindingsCard order={order} quote={quote} />
        {isNumbered && (
          <Card isList>
            <ListRow icon="file-pdf-box" title="Share PDF again" onPress={handleShare} />
            <ListRow icon="printer-outline" title="View or print" onPress={handlePreview} />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
