function formatApprovalSource({ approvedAt, quoteNumber }, format) {
  return `approved ${format.formatDate(approvedAt)}${quoteNumber ? ` on ${quoteNumber}` : ''}`;
}

/** "2 for $200.00 approved before", without the quantity if `line` has the same one. */
function formatEarlierVersion(line, approval, format) {
  const amountText = `${format.formatAmount(approval.amount)} approved before`;
  return line.qty === approval.qty ? amountText : `${format.formatNumber(approval.qty)} for ${amountText}`;
}

/** Splits a revision's `lines` into a section for each quote that approved some, and one with `askedDetail`. */
export function listRevisionSections({ snapshot: { earlierApproval }, format }, { lines, askedDetail }) {
  const approvalsByLineId = new Map(earlierApproval.lines.map((approval) => [approval.id, approval]));
  const approvedLinesByDetail = new Map();
  const unapprovedLines = [];
  for (const line of lines) {
    const approval = approvalsByLineId.get(line.id);
    if (approval && !approval.isIncreased) {
      const detail = formatApprovalSource(approval, format);
      approvedLinesByDetail.set(detail, [...(approvedLinesByDetail.get(detail) ?? []), line]);
    } else {
      unapprovedLines.push({ ...line, remark: approval && formatEarlierVersion(line, approval, format) });
    }
  }
  return [
    ...Array.from(approvedLinesByDetail, ([detail, approvedLines]) => ({ detail, lines: approvedLines })),
    { detail: askedDetail, lines: unapprovedLines },
  ];
}
