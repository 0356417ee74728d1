import { approvalSchema, calculateApprovedTotal, canDeclineLine } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import ChipGroup, { buildOptions } from '../../components/forms/ChipGroup';
import FieldMessage from '../../components/forms/FieldMessage';
import TextField from '../../components/forms/TextField';
import Icon from '../../components/Icon';
import Sheet from '../../components/overlays/Sheet';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { APPROVAL_METHOD_LABELS } from '../../constants/labels';
import { useCompany } from '../../hooks/useCompany';
import { useForm } from '../../hooks/useForm';
import { selectOrderCustomer } from '../../store/recordSelectors';
import { formatMoney } from '../../utils/numberFormat';
import LineRow from '../lines/LineRow';
import { getQuoteCurrency } from './quoteDisplay';

const METHOD_OPTIONS = buildOptions(APPROVAL_METHOD_LABELS);

/**
 * Asks who approved `quote`, how, and which lines, then calls `onSubmit(approval)` and closes with true.
 * A draft is approved in person. For a sent quote no method is preselected, so that the record is never a guess.
 */
export default function ApprovalSheet({ order, quote, onSubmit, onClose }) {
  const customer = useSelector((state) => selectOrderCustomer(state, order));
  const currency = getQuoteCurrency(quote, useCompany());
  const isDraft = quote.status === 'draft';
  const form = useForm({
    schema: approvalSchema,
    initialValues: { approvedByName: customer.name, approvalMethod: isDraft ? 'in_person' : null, declinedLineIds: [] },
    async onSubmit(approval) {
      await onSubmit(approval);
      onClose(true);
    },
  });
  const { approvalMethod, declinedLineIds } = form.values;
  const approvedTotal = formatMoney(calculateApprovedTotal({ lines: quote.lines, declinedLineIds }), currency);
  const isAllDeclined = declinedLineIds.length === quote.lines.length;

  function renderLine(line) {
    if (!canDeclineLine(order, line.id)) {
      return <LineRow key={line.id} line={line} currency={currency} leading={<Icon name="lock-check-outline" />} />;
    }
    const isApproved = !declinedLineIds.includes(line.id);
    const toggledIds = isApproved ? [...declinedLineIds, line.id] : declinedLineIds.filter((id) => id !== line.id);
    return (
      <LineRow
        key={line.id}
        line={line}
        currency={currency}
        role="checkbox"
        aria-checked={isApproved}
        leading={isApproved ? <Icon name="checkbox-marked" color="primary" /> : <Icon name="checkbox-blank-outline" />}
        onPress={() => form.setValue('declinedLineIds', toggledIds)}
      />
    );
  }

  return (
    <Sheet
      title={isDraft ? 'Approved in person' : 'Customer’s approval'}
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={
        <>
          <Row accessible aria-label={`Approved total ${approvedTotal}`}>
            <Fill>
              <Text color="secondaryText">Approved total</Text>
            </Fill>
            <Text variant="headline">{approvedTotal}</Text>
          </Row>
          <FieldMessage
            error={
              isAllDeclined
                ? 'Keep at least one line.'
                : form.getError('approvalMethod') && 'Choose In person, By phone or By message above.'
            }
          />
          <Button disabled={isAllDeclined} isLoading={form.isSubmitting} onPress={form.submitForm}>
            Record approval
          </Button>
        </>
      }
    >
      <TextField form={form} name="approvedByName" label="Approved by" kind="name" />
      {!isDraft && (
        <ChipGroup
          label="How it was approved"
          options={METHOD_OPTIONS}
          value={approvalMethod}
          onChange={(method) => form.setValue('approvalMethod', method)}
        />
      )}
      <FieldMessage error={form.getError('approvalMethod')} />
      <FieldMessage hint="Uncheck any work the customer declined. It leaves the order and is kept for the next visit." />
      <Card isList>{quote.lines.map(renderLine)}</Card>
      {quote.lines.some((line) => !canDeclineLine(order, line.id)) && (
        <FieldMessage hint="Lines with a lock were approved before. To change one, edit it on the order." />
      )}
    </Sheet>
  );
}
