import { readBody } from './apiClient.js';
import { buildLine } from './factories.js';

/** Two parts and 1.5 hours at a labor rate of 100.00, which come to 342.00 at the company's tax rates. */
export function buildJobTemplate(fields) {
  const lines = [
    { description: 'Front brake pads', unitPrice: '64.00', partNumber: 'PD-1210', unitCost: '41.37' },
    { description: 'Front rotors', qty: '2', unitPrice: '64.00' },
    { kind: 'labor', description: 'Replace pads and rotors', qty: '1.5', unitPrice: '100.00' },
  ];
  return { name: 'Front brakes', lines: lines.map((line) => buildLine({ ...line, taxRate: undefined })), ...fields };
}

export function createJobTemplate(client, fields) {
  return readBody(client.post('/job-templates', buildJobTemplate(fields)));
}
