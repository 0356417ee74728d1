import { compareAmounts } from '@hoistbook/domain';
import { useState } from 'react';

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import ChipGroup, { buildOptions } from '../../components/forms/ChipGroup';
import TextField from '../../components/forms/TextField';
import { PART_CONDITION_LABELS } from '../../constants/labels';
import { formatPercent } from '../../utils/numberFormat';
import { changeUnitCost } from './lineForm';

const CONDITION_OPTIONS = buildOptions(PART_CONDITION_LABELS);

function JobField({ form, jobNames }) {
  const [isNewJob, setIsNewJob] = useState(false);
  const options = [
    { value: '', label: 'No job' },
    ...jobNames.map((name) => ({ value: name, label: name })),
    { value: null, label: 'New job' },
  ];

  function handleChange(jobName) {
    setIsNewJob(jobName === null);
    form.setValue('jobName', jobName ?? '');
  }

  return (
    <>
      {jobNames.length > 0 && (
        <ChipGroup
          label="Jobs"
          options={options}
          value={isNewJob ? null : form.values.jobName}
          onChange={handleChange}
        />
      )}
      {(isNewJob || jobNames.length === 0) && (
        <TextField
          form={form}
          name="jobName"
          label="Job name"
          hint="Lines with the same job name are grouped."
          autoFocus={isNewJob}
        />
      )}
    </>
  );
}

/** A line's optional fields, behind "More" until they apply. Without `jobNames`, the line cannot have a job. */
export default function LineDetailFields({ form, company, jobNames }) {
  const { kind, partNumber, partCondition, unitCost } = form.values;
  const [isExpanded, setIsExpanded] = useState(false);
  // Clearing the last value must not hide its field.
  if (!isExpanded && (partNumber || partCondition || unitCost)) {
    setIsExpanded(true);
  }
  const isPart = kind === 'part';
  const hasMarkup = compareAmounts(company.partsMarkupRate, 0) > 0;
  const hasHiddenFields = !isExpanded && (isPart || jobNames?.length === 0);

  return (
    <>
      {isPart && (isExpanded || hasMarkup) && (
        <Columns>
          <TextField
            form={form}
            name="unitCost"
            label="Your cost"
            kind="decimal"
            hint={hasMarkup ? `Private · +${formatPercent(company.partsMarkupRate)} markup` : 'Private'}
            nextField="partNumber"
            onChangeText={(text) => form.setValues(changeUnitCost(form.values, company, text))}
          />
          <TextField form={form} name="partNumber" label="Part number" kind="code" />
        </Columns>
      )}
      {isPart && isExpanded && (
        <ChipGroup
          label="Condition"
          options={CONDITION_OPTIONS}
          value={partCondition}
          onChange={(condition) => form.setValue('partCondition', condition === partCondition ? '' : condition)}
        />
      )}
      {jobNames && (isExpanded || jobNames.length > 0) && <JobField form={form} jobNames={jobNames} />}
      {hasHiddenFields && (
        <Button variant="link" icon="chevron-down" onPress={() => setIsExpanded(true)}>
          More
        </Button>
      )}
    </>
  );
}
