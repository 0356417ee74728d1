function formatApprovalSource({ approvedAt, quoteNumber }, format) {
  return `approved ${format.formatDate(approvedAt)}${quoteNumber ? ` on ${quoteNumber}` : ''}`;
}

/** "2 for $200.00 approved before" */
function formatEarlierVersion(approval, format) {
  return `${format.formatNumber(approval.qty)} for ${format.formatAmount(approval.amount)} approved before`;
}

/** Splits a revision's `lines` into a section for each quote that approved some, and one that needs approval. */
export function listRevisionSections(lines, earlierApproval, format) {
  const approvalsByLineId = new Map(earlierApproval.lines.map((approval) => [approval.id, approval]));
  const approvedLinesByDetail = new Map();
  const unapprovedLines = [];
  for (const line of lines) {
    const approval = approvalsByLineId.get(line.id);
    if (approval && !approval.isIncreased) {
      const detail = formatApprovalSource(approval, format);
      approvedLinesByDetail.set(detail, [...(approvedLinesByDetail.get(detail) ?? []), line]);
    } else {
      unapprovedLines.push({ ...line, remark: approval && formatEarlierVersion(approval, format) });
    }
  }
  return [
    ...Array.from(approvedLinesByDetail, ([detail, approvedLines]) => ({ detail, lines: approvedLines })),
    { detail: 'needs your approval', lines: unapprovedLines },
  ];
}
