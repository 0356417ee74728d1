import { areJobNamesEqual, findJobName } from '@hoistbook/domain';
import { useDispatch, useSelector } from 'react-redux';

import { saveJobTemplate } from '../../actions/jobActions';
import { editLines, removeLinesWithUndo } from '../../actions/lineActions';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { usePricing } from '../../hooks/usePricing';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectJobTemplates } from '../../store/jobTemplateSelectors';
import { formatCount } from '../../utils/numberFormat';
import { showToast } from '../../utils/toast';
import DiscountSheet from './DiscountSheet';
import JobNameSheet from './JobNameSheet';
import { buildBlankLine } from './lineForm';
import LineSheet from './LineSheet';

/** Returns the handlers for a job of `order`. Each takes the job's `{ jobName, lines }`. */
export function useJobActions(order) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const pricing = usePricing(order.customerId);
  const templates = useSelector(selectJobTemplates);
  const findTemplate = (name) => templates.find((template) => areJobNamesEqual(template.name, name));

  function saveAsJob({ jobName, lines }) {
    openOverlay(JobNameSheet, {
      title: 'Save as job',
      initialName: jobName ?? '',
      describeName: (name) =>
        findTemplate(name)
          ? { hint: 'This replaces the saved job with this name.', confirmLabel: 'Replace saved job' }
          : {
              hint: `Keeps ${formatCount(lines.length, 'line')} for other orders, without discounts.`,
              confirmLabel: 'Save',
            },
      async onSubmit(name) {
        await dispatch(saveJobTemplate({ name, lines }, findTemplate(name)));
        showToast(`Saved “${name}”. Find it under + Add.`);
      },
    });
  }

  function renameJob({ jobName, lines }) {
    const otherLines = order.lines.filter((line) => line.jobName !== jobName);
    openOverlay(JobNameSheet, {
      title: 'Rename job',
      initialName: jobName,
      describeName: (name) =>
        findJobName(otherLines, name)
          ? { hint: 'This order already has a job with this name.', confirmLabel: 'Merge jobs' }
          : { confirmLabel: 'Save' },
      onSubmit(name) {
        const renamedLines = lines.map((line) => ({ ...line, jobName: findJobName(otherLines, name) ?? name }));
        return dispatch(editLines(lines, renamedLines));
      },
    });
  }

  const [removeJob] = useAction(({ jobName, lines }) =>
    dispatch(removeLinesWithUndo(order.id, lines, `Removed “${jobName}”.`)),
  );
  const [handleSave] = useWriteAction(saveAsJob);
  const [handleAddLine] = useWriteAction(({ jobName }) =>
    openOverlay(LineSheet, { orderId: order.id, newLine: buildBlankLine(pricing, { jobName }) }),
  );
  const [handleOpenMenu] = useWriteAction((job) =>
    openOverlay(ActionSheet, {
      title: job.jobName,
      actions: [
        { icon: 'bookmark-plus-outline', label: 'Save as job', onPress: () => saveAsJob(job) },
        { icon: 'pencil-outline', label: 'Rename job', onPress: () => renameJob(job) },
        {
          icon: 'sale-outline',
          label: 'Discount this job',
          onPress: () => openOverlay(DiscountSheet, { orderId: order.id, jobName: job.jobName }),
        },
        { icon: 'trash-can-outline', label: 'Remove job', onPress: () => removeJob(job) },
      ],
    }),
  );

  return { handleSave, handleAddLine, handleOpenMenu };
}
