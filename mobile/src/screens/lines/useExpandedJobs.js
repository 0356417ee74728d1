import { useState } from 'react';

/** Returns `[isExpanded(jobName), toggleJob(jobName)]`. A job that is added later starts expanded. */
export function useExpandedJobs(initialCollapsedNames = []) {
  const [collapsedNames, setCollapsedNames] = useState(initialCollapsedNames);
  const isExpanded = (jobName) => !collapsedNames.includes(jobName);
  const toggleJob = (jobName) =>
    setCollapsedNames(
      isExpanded(jobName) ? [...collapsedNames, jobName] : collapsedNames.filter((name) => name !== jobName),
    );
  return [isExpanded, toggleJob];
}
