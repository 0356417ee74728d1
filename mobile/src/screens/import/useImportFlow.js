import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { pickImportFile, previewImport, runImport } from '../../actions/importActions';
import { useWriteAction } from '../../hooks/useWriteAction';
import { getErrorMessage } from '../../utils/AppError';

const INITIAL_STATE = { step: 'start' };

/**
 * Advances `step` from "start" through "preview" and "importing" to "done". `summary` is the server's latest
 * response for `source`, and `errorMessage` that of the latest request if it failed.
 */
export function useImportFlow() {
  const dispatch = useDispatch();
  const [state, setState] = useState(INITIAL_STATE);
  const { source } = state;
  const [runStep, isBusy] = useWriteAction(async (loadNextState, errorHint = '') => {
    try {
      setState(await loadNextState());
    } catch (error) {
      setState({ ...state, errorMessage: `${getErrorMessage(error)} ${errorHint}`.trim() });
    }
  });

  async function loadPreview(newSource) {
    return { step: 'preview', source: newSource, summary: await dispatch(previewImport(newSource)) };
  }

  async function loadFile() {
    const file = await dispatch(pickImportFile());
    return file ? loadPreview({ file }) : state;
  }

  async function loadResult() {
    setState({ ...state, step: 'importing' });
    return { step: 'done', source, summary: await dispatch(runImport(source)) };
  }

  /** A column belongs to one field, so it is removed from any field for which it was chosen earlier. */
  function changeColumns(fieldName, indexes) {
    const otherFields = Object.entries(source.mapping ?? {}).map(([otherName, otherIndexes]) => [
      otherName,
      otherIndexes.filter((index) => !indexes.includes(index)),
    ]);
    return runStep(() =>
      loadPreview({ ...source, mapping: { ...Object.fromEntries(otherFields), [fieldName]: indexes } }),
    );
  }

  return {
    ...state,
    isBusy,
    chooseFile: () => runStep(loadFile),
    changeColumns,
    changeSheet: (sheetName) => runStep(() => loadPreview({ file: source.file, sheetName })),
    startImport: () => runStep(loadResult, 'Nothing will be added twice.'),
    resetFlow: () => setState(INITIAL_STATE),
  };
}
