import {
  approvalSchema,
  buildDraftQuote,
  findDraftQuote,
  listApprovedLinesAfter,
  listAskedItems,
  listLineDifferences,
} from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import FieldMessage from '../../components/forms/FieldMessage';
import Sheet from '../../components/overlays/Sheet';
import { useCompany, useCompanyToday } from '../../hooks/useCompany';
import { useForm } from '../../hooks/useForm';
import { selectOrder, selectOrderCustomer } from '../../store/recordSelectors';
import ApprovalFields, { parseApprovalValues } from './ApprovalFields';
import ApprovalWorkCard from './ApprovalWorkCard';
import LineDifferencesChoice from './LineDifferencesChoice';

/**
 * Returns the `differences` between the order and a sent `quote`, the `version` that the customer answered, and that
 * version as `answeredQuote`. The version is null until the user chooses, unless lines were only added.
 */
function useAnsweredVersion(order, quote) {
  const company = useCompany();
  const today = useCompanyToday();
  const [revisionId] = useState(() => findDraftQuote(order)?.id ?? randomUUID());
  const [chosenVersion, setVersion] = useState(null);
  const differences = quote.status === 'draft' ? [] : listLineDifferences(order.lines, quote.lines);
  const version = chosenVersion ?? (differences.some(({ quotedLine }) => quotedLine) ? null : 'quoted');
  const answeredQuote = version === 'revised' ? buildDraftQuote(order, { id: revisionId, company, today }) : quote;
  return { differences, version, setVersion, answeredQuote };
}

function ApprovalForm({ order, quote, initialValues, onSubmit, onSendRevision, onClose }) {
  const customer = useSelector((state) => selectOrderCustomer(state, order));
  const { differences, version, setVersion, answeredQuote } = useAnsweredVersion(order, quote);
  const askedIds = listAskedItems(order, answeredQuote).map(({ line }) => line.id);
  const listDeclinedIds = (values) => askedIds.filter((id) => values.declinedLineIds.includes(id));
  const form = useForm({
    schema: approvalSchema,
    initialValues: {
      declinedLineIds: [],
      approvedByName: customer.name,
      approvalMethod: null,
      approvalContact: customer.phone ?? customer.email ?? '',
      signaturePath: '',
      ...initialValues,
    },
    parseValues: (values) => ({ ...parseApprovalValues(values), declinedLineIds: listDeclinedIds(values) }),
    async onSubmit(approval) {
      await onSubmit(answeredQuote, approval);
      onClose(true);
    },
  });
  const declinedLineIds = listDeclinedIds(form.values);
  const isAllDeclined = listApprovedLinesAfter(order, { ...answeredQuote, declinedLineIds }).length === 0;
  const methodError = form.getError('approvalMethod') && 'Choose In person, By phone or By message.';

  function handleSendRevision() {
    onClose();
    onSendRevision();
  }

  const footer = version ? (
    <>
      <FieldMessage error={isAllDeclined ? 'Check the work that the customer approved.' : methodError} />
      <Button disabled={isAllDeclined} isLoading={form.isSubmitting} onPress={form.submitForm}>
        Record approval
      </Button>
    </>
  ) : (
    onSendRevision && (
      <Button variant="secondary" onPress={handleSendRevision}>
        Send a revised quote instead
      </Button>
    )
  );

  return (
    <Sheet title="Customer’s approval" hasChanges={form.isDirty} onClose={onClose} footer={footer}>
      {differences.length > 0 && (
        <LineDifferencesChoice
          order={order}
          quote={quote}
          differences={differences}
          value={version}
          onChange={setVersion}
        />
      )}
      {version && (
        <>
          <ApprovalWorkCard
            order={order}
            quote={answeredQuote}
            declinedLineIds={declinedLineIds}
            onChange={(lineIds) => form.setValue('declinedLineIds', lineIds)}
          />
          <ApprovalFields form={form} order={order} />
        </>
      )}
    </Sheet>
  );
}

/**
 * Asks which work of `quote` was approved, by whom and how. It calls `onSubmit(answeredQuote, approval)`, and closes
 * with true. No method is preselected unless `initialValues` has one, so that the record is never a guess.
 */
export default function ApprovalSheet({ quote, ...formProps }) {
  const order = useSelector((state) => selectOrder(state, quote.orderId));
  const [initialOrder] = useState(order);
  // The lines follow other phones. The quotes do not, so that the queued answer leaves the open form unchanged.
  const { lines, total } = order ?? initialOrder;
  return <ApprovalForm order={{ ...initialOrder, lines, total }} quote={quote} {...formProps} />;
}
