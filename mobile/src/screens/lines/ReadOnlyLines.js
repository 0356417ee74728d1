import { groupLinesByJob } from '@hoistbook/domain';
import { useState } from 'react';

import JobSection from './JobSection';
import LineRow from './LineRow';

/** Rows of a list card for the jobs and loose lines of `lines`. A job can be collapsed. */
export default function ReadOnlyLines({ lines, currency }) {
  const [collapsedJobs, setCollapsedJobs] = useState([]);

  function renderJob(job) {
    const isExpanded = !collapsedJobs.includes(job.jobName);
    const toggledJobs = isExpanded
      ? [...collapsedJobs, job.jobName]
      : collapsedJobs.filter((name) => name !== job.jobName);
    return (
      <JobSection
        key={job.jobName}
        job={job}
        currency={currency}
        isExpanded={isExpanded}
        onToggle={() => setCollapsedJobs(toggledJobs)}
      />
    );
  }

  return groupLinesByJob(lines).flatMap((group) =>
    group.jobName
      ? renderJob(group)
      : group.lines.map((line) => <LineRow key={line.id} line={line} currency={currency} />),
  );
}
