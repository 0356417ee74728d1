import { compareAmounts } from '@hoistbook/domain';
import { useState } from 'react';
import { View } from 'react-native';

import Columns from '../../components/Columns';
import ChipGroup, { buildOptions } from '../../components/forms/ChipGroup';
import MoreFields from '../../components/forms/MoreFields';
import TextField from '../../components/forms/TextField';
import Text from '../../components/Text';
import { PART_CONDITION_LABELS } from '../../constants/labels';
import { formatPercent } from '../../utils/numberFormat';
import { changeUnitCost, isPriceFromMarkup } from './lineForm';

const CONDITION_OPTIONS = buildOptions(PART_CONDITION_LABELS);

function LabeledChips(props) {
  return (
    <View>
      <Text variant="small" color="secondaryText">
        {props.label}
      </Text>
      <ChipGroup {...props} />
    </View>
  );
}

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
        <LabeledChips
          label="Job"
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

function CostAndNumberFields({ form, company, hasMarkup }) {
  const showsMarkup = hasMarkup && isPriceFromMarkup(form.values, company);
  return (
    <Columns>
      <TextField
        form={form}
        name="unitCost"
        label="Your cost"
        kind="decimal"
        hint={showsMarkup ? `Private · ${formatPercent(company.partsMarkupRate)} markup` : 'Private'}
        nextField="partNumber"
        onChangeText={(text) => form.setValues(changeUnitCost(form.values, company, text))}
      />
      <TextField form={form} name="partNumber" label="Part number" kind="code" />
    </Columns>
  );
}

/** A line's optional fields, behind "More" unless the shop or order uses them. Without `jobNames`, the line has no job. */
export default function LineDetailFields({ form, company, jobNames }) {
  const { kind, partNumber, partCondition, unitCost, jobName } = form.values;
  const isPart = kind === 'part';
  const hasMarkup = compareAmounts(company.partsMarkupRate, 0) > 0;
  const hasNoJobs = jobNames?.length === 0;
  const hasMoreValues = Boolean(partCondition || (!hasMarkup && (partNumber || unitCost)) || (hasNoJobs && jobName));
  const costFields = isPart && <CostAndNumberFields form={form} company={company} hasMarkup={hasMarkup} />;
  const jobField = <JobField form={form} jobNames={jobNames} />;

  return (
    <>
      {hasMarkup && costFields}
      {jobNames?.length > 0 && jobField}
      {(isPart || hasNoJobs) && (
        <MoreFields isOpen={hasMoreValues}>
          {!hasMarkup && costFields}
          {isPart && (
            <LabeledChips
              label="Condition"
              options={CONDITION_OPTIONS}
              value={partCondition}
              onChange={(condition) => form.setValue('partCondition', condition === partCondition ? '' : condition)}
            />
          )}
          {hasNoJobs && jobField}
        </MoreFields>
      )}
    </>
  );
}
