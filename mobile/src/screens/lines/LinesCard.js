import {
  areLinesLocked,
  getApprovalStates,
  groupLinesByJob,
  isOrderOpen,
  listJobLines,
  listJobNames,
  listUnapprovedLines,
} from '@hoistbook/domain';

import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { useOverlay } from '../../context/OverlayContext';
import { usePermission } from '../../hooks/useCompany';
import { usePricing } from '../../hooks/usePricing';
import { useWriteAction } from '../../hooks/useWriteAction';
import AddWorkSheet from './AddWorkSheet';
import DiscountSheet from './DiscountSheet';
import JobSection from './JobSection';
import { getLinesTitle } from './lineDisplay';
import LineRow from './LineRow';
import LineSheet from './LineSheet';
import LinkRow from './LinkRow';
import TaxExemptionRow from './TaxExemptionRow';
import TotalsRow from './TotalsRow';
import { useExpandedJobs } from './useExpandedJobs';
import { useJobActions } from './useJobActions';
import { useShopSupplies } from './useShopSupplies';

function hasOneApprovalState(order) {
  const states = getApprovalStates(order);
  const workLines = order.lines.filter((line) => !line.isShopSupplies);
  return new Set(workLines.map((line) => states.get(line.id))).size === 1;
}

/**
 * The order's jobs, loose lines and totals. The optional `renderBadge(lines)` returns the pill of a job or line. Without
 * jobs, lines that all have the same approval state share one pill, under the total.
 */
export default function LinesCard({ order, renderBadge }) {
  const openOverlay = useOverlay();
  const pricing = usePricing(order.customerId);
  const { currency, taxLabel } = pricing.company;
  const canManage = usePermission('manageOrders');
  const isLocked = areLinesLocked(order);
  const canEdit = canManage && !isLocked;
  const hasLines = order.lines.length > 0;
  const jobNames = listJobNames(order.lines);
  const looseLines = listJobLines(order.lines, null);
  const unapprovedLines = listUnapprovedLines(order);
  const hasOneBadge = jobNames.length === 0 && hasOneApprovalState(order);
  const [isExpanded, toggleJob] = useExpandedJobs(jobNames.length > 1 ? jobNames : []);
  const jobActions = useJobActions(order);
  const supplies = useShopSupplies(order, pricing);
  const [handleAdd] = useWriteAction(() => openOverlay(AddWorkSheet, { orderId: order.id }));
  const [handleEdit] = useWriteAction((line) => openOverlay(LineSheet, { orderId: order.id, line }));
  const [handleDiscount] = useWriteAction(() => openOverlay(DiscountSheet, { orderId: order.id }));

  function renderJob(job) {
    const { jobName, lines } = job;
    const hasApprovedLine = lines.some((line) => !unapprovedLines.includes(line));
    return (
      <JobSection
        key={jobName}
        job={job}
        currency={currency}
        badge={renderBadge?.(lines)}
        renderLineBadge={(line) => hasApprovedLine && unapprovedLines.includes(line) && renderBadge?.([line])}
        isExpanded={isExpanded(jobName)}
        onToggle={() => toggleJob(jobName)}
        onPressLine={canEdit ? handleEdit : undefined}
      >
        <LinkRow
          hasBorder={false}
          links={[
            canEdit && {
              label: '+ Add line',
              name: `Add line to ${jobName}`,
              onPress: () => jobActions.handleAddLine(job),
            },
            canEdit && {
              label: 'Job options',
              name: `Job options for ${jobName}`,
              onPress: () => jobActions.handleOpenMenu(job),
            },
            canManage && isLocked && { label: 'Save as job', onPress: () => jobActions.handleSave(job) },
          ]}
        />
      </JobSection>
    );
  }

  function renderLooseLine(line) {
    const handlePress = line.isShopSupplies ? supplies.handleOpen : handleEdit;
    return (
      <LineRow
        key={line.id}
        line={line}
        currency={currency}
        badge={!hasOneBadge && !line.isShopSupplies && renderBadge?.([line])}
        onPress={canEdit ? () => handlePress(line) : undefined}
      />
    );
  }

  return (
    <Card
      title={getLinesTitle(order.lines)}
      icon="wrench-outline"
      isList
      action={canEdit && { label: '+ Add', name: 'Add work', onPress: handleAdd }}
    >
      {groupLinesByJob(order.lines).flatMap((group) =>
        group.jobName ? renderJob(group) : group.lines.map(renderLooseLine),
      )}
      {hasLines && (
        <TotalsRow
          lines={order.lines}
          currency={currency}
          taxLabel={taxLabel}
          badge={hasOneBadge && renderBadge?.(order.lines)}
        />
      )}
      {hasLines && pricing.customer?.isTaxExempt && <TaxExemptionRow order={order} canEdit={canEdit} />}
      <LinkRow
        links={[
          canEdit && hasLines && { label: 'Discount all lines', onPress: handleDiscount },
          canManage &&
            looseLines.length > 0 && {
              label: jobNames.length > 0 ? 'Save other lines as job' : 'Save as job',
              onPress: () => jobActions.handleSave({ lines: looseLines }),
            },
          canEdit && supplies.handleRestore && { label: 'Add shop supplies', onPress: supplies.handleRestore },
        ]}
      />
      {canManage && isLocked && isOrderOpen(order) && (
        <MessageRow>These lines are on a receipt. Void it to change them.</MessageRow>
      )}
    </Card>
  );
}
