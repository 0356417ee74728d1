// A period is `{ companyId, timeZone, startDate, endDate }`, with inclusive `YYYY-MM-DD` dates in that time zone.

/** A missing date leaves that end of the period open. */
export function buildPeriod(company, { startDate = '-infinity', endDate = 'infinity' }) {
  return { companyId: company.id, timeZone: company.timeZone, startDate, endDate };
}

/** Returns the parameters $1 to $4 of a query on a period. */
export function listPeriodValues({ companyId, timeZone, startDate, endDate }) {
  return [companyId, timeZone, startDate, endDate];
}

export function buildPeriodCondition(timeColumn) {
  return `company_id = $1
    AND ${timeColumn} >= $3::date::timestamp AT TIME ZONE $2
    AND ${timeColumn} < ($4::date + 1)::timestamp AT TIME ZONE $2`;
}
