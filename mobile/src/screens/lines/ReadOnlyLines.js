import { groupLinesByJob } from '@hoistbook/domain';

import JobSection from './JobSection';
import LineRow from './LineRow';
import { useExpandedJobs } from './useExpandedJobs';

/** Rows of a list card for the jobs and loose lines of `lines`. A job can be collapsed. */
export default function ReadOnlyLines({ lines, currency }) {
  const [isExpanded, toggleJob] = useExpandedJobs();

  function renderJob(job) {
    return (
      <JobSection
        key={job.jobName}
        job={job}
        currency={currency}
        isExpanded={isExpanded(job.jobName)}
        onToggle={() => toggleJob(job.jobName)}
      />
    );
  }

  return groupLinesByJob(lines).flatMap((group) =>
    group.jobName
      ? renderJob(group)
      : group.lines.map((line) => <LineRow key={line.id} line={line} currency={currency} />),
  );
}
