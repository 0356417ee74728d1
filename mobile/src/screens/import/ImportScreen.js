import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportResult from './ImportResult';
import ImportStart from './ImportStart';
import { useImportFlow } from './useImportFlow';

const STEP_COMPONENTS = { start: ImportStart, preview: ImportPreview, importing: ImportProgress, done: ImportResult };

export default function ImportScreen() {
  const flow = useImportFlow();
  const Step = STEP_COMPONENTS[flow.step];
  return (
    <Step flow={flow} headerProps={{ title: 'Import customers', subtitle: flow.source?.file.name, leading: 'close' }} />
  );
}
