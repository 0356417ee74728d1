import { buildRepeatedLines, createJobTemplateSchema, pickEditableFields } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { saveJobTemplate } from '../../actions/jobActions';
import Card from '../../components/Card';
import FieldMessage from '../../components/forms/FieldMessage';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useOverlay } from '../../context/OverlayContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { usePricing } from '../../hooks/usePricing';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectJobTemplate } from '../../store/jobTemplateSelectors';
import { queueWrites } from '../../sync/queueWrites';
import { showErrorToast, showToast } from '../../utils/toast';
import LineFormSheet from '../lines/LineFormSheet';
import LineRow from '../lines/LineRow';
import TotalsRow from '../lines/TotalsRow';

function DeleteButton({ template, leaveScreen }) {
  const dispatch = useDispatch();
  const [handleDelete] = useWriteAction(async () => {
    const baseValues = pickEditableFields('jobTemplate', template);
    await dispatch(queueWrites([{ type: 'deleteJobTemplate', payload: { id: template.id }, baseValues }]));
    showToast(`Deleted “${template.name}”.`, {
      label: 'Undo',
      onPress: () => dispatch(saveJobTemplate(template)).catch(showErrorToast),
    });
    leaveScreen();
  });
  return <IconButton icon="trash-can-outline" label="Delete saved job" onPress={handleDelete} />;
}

/** Edits the saved job `route.params.templateId`, or without it creates one. */
export default function SavedJobFormScreen({ route: { params } }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const pricing = usePricing();
  const { currency, taxLabel } = pricing.company;
  const template = useInitialRecord((state) => selectJobTemplate(state, params?.templateId));
  const form = useForm({
    schema: createJobTemplateSchema,
    initialValues: { name: template?.name ?? '', lines: template?.lines ?? [] },
    onSubmit: handleSubmit,
  });
  const leaveScreen = useDiscardGuard(form.isDirty);
  const { lines } = form.values;
  const pricedLines = buildRepeatedLines(pricing, lines);

  async function handleSubmit(data) {
    await dispatch(saveJobTemplate(data, template));
    leaveScreen();
  }

  function handleAdd() {
    // The sheet keeps these props while it adds several lines.
    const addedLines = [];
    openOverlay(LineFormSheet, {
      pricing,
      onSave(line) {
        addedLines.push(line);
        return form.setValue('lines', [...lines, ...addedLines]);
      },
    });
  }

  function handleEdit(index) {
    const replaceLine = (newLines) =>
      form.setValue('lines', [...lines.slice(0, index), ...newLines, ...lines.slice(index + 1)]);
    openOverlay(LineFormSheet, {
      pricing,
      line: pricedLines[index],
      onSave: (line) => replaceLine([line]),
      onRemove: () => replaceLine([]),
    });
  }

  return (
    <Screen
      title={template ? 'Edit saved job' : 'New saved job'}
      leading="close"
      actions={template && <DeleteButton template={template} leaveScreen={leaveScreen} />}
      footer={<SubmitButton form={form}>Save job</SubmitButton>}
    >
      <ScrollContent>
        <Card>
          <TextField form={form} name="name" label="Job name" autoFocus={!template} />
        </Card>
        <Card
          title="Parts and labor"
          icon="wrench-outline"
          isList
          action={{ label: '+ Add', name: 'Add line', onPress: handleAdd }}
        >
          {pricedLines.map((line, index) => (
            <LineRow key={index} line={line} currency={currency} onPress={() => handleEdit(index)} />
          ))}
          {lines.length > 0 && <TotalsRow lines={pricedLines} currency={currency} taxLabel={taxLabel} />}
        </Card>
        <FieldMessage
          error={form.getError('lines')}
          hint={template && 'Orders that already have this job don’t change.'}
        />
      </ScrollContent>
    </Screen>
  );
}
