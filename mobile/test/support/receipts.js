import { waitFor } from '@testing-library/react-native';

import { findHeading, pressButton } from './app';

export async function submitReceipt(expectedNumber = 'R-000001') {
  await pressButton('Issue and share');
  await findHeading(`Receipt ${expectedNumber}`);
}

/** Shares the open receipt, and resolves to the text of its PDF. */
export async function shareReceiptText(phone) {
  await pressButton('Share PDF');
  await waitFor(() => expect(phone.pdf.sharePdf).toHaveBeenCalled());
  return phone.pdf.sharePdf.mock.lastCall[0].html.replace(/<style.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}
