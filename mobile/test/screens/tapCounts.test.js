import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../../../dev/testing/apiClient';
import {
  addMember,
  advanceOrder,
  answerQuote,
  createOrderInStatus,
  createShop,
  createVehicle,
  getOrder,
} from '../../../dev/testing/factories';
import { createJobTemplate } from '../../../dev/testing/jobFactories';
import { fillFields, openBoard, openOrder, pressButton, pressCheckbox, pressText } from '../support/app';
import { startCountingInput } from '../support/inputCounts';

/** A technician reports a note and two photos on approved work, on a phone of their own. */
async function reportLeakingPump(shop) {
  const technician = await addMember(shop, 'staff');
  const quotedOrder = await createOrderInStatus(shop.client, 'awaiting_approval', { assignedTo: technician.user.id });
  const order = await advanceOrder(shop.client, await answerQuote(shop.client, quotedOrder), 'in_progress');
  await openOrder(technician, order);
  await pressButton('Found more work');
  await fillFields({ 'What did you find?': 'Water pump is leaking' });
  for (const photoNumber of [1, 2]) {
    await pressButton('Take photo');
    await screen.findByLabelText(`Photo ${photoNumber}, uploaded`);
  }
  await pressButton('Flag for a quote');
  await waitFor(async () => expect((await getOrder(shop.client, order)).foundWorkAt).not.toBeNull());
  screen.unmount();
}

test('found work: 6 taps from the board share a revised quote with a saved job and the technician’s photos', async () => {
  const shop = await createShop();
  await createJobTemplate(shop.client, { name: 'Water pump job' });
  await reportLeakingPump(shop);
  const { pdf } = await openBoard(shop);
  const getInputCounts = startCountingInput();

  await pressText('Found more work');
  await pressCheckbox('Show to customer');
  await pressButton('Add the work');
  await pressText('Water pump job');
  await pressButton('Revise quote');
  await pressButton('Send');

  await waitFor(() => expect(pdf.sharePdf).toHaveBeenCalled());
  const [{ html, fileName }] = pdf.sharePdf.mock.lastCall;
  expect(getInputCounts()).toEqual({ tapCount: 6, typedFieldCount: 0 });
  expect(fileName).toBe('Q-000002.pdf');
  expect(html).toContain('Water pump job');
  expect(html).toContain('Water pump is leaking');
  expect(html.match(/data:image\/jpeg/g)).toHaveLength(2);
});

test('quick sale: 7 taps and 2 typed fields take a returning car’s oil change from the board to delivered', async () => {
  const shop = await createShop();
  await createVehicle(shop.client, { plate: '8XPD917', mileage: 56902 });
  await createJobTemplate(shop.client, { name: 'Oil change' });
  const { pdf } = await openBoard(shop);
  const getInputCounts = startCountingInput();

  await pressButton('New order');
  await fillFields({ 'Plate, name or phone': '8xp' });
  await pressText('8XPD917');
  await pressCheckbox('Oil change');
  await fillFields({ Mileage: '61480' });
  await pressButton('Create order');
  await pressButton('Approve and take payment');
  await pressButton('Issue and share');
  await waitFor(() => expect(pdf.sharePdf).toHaveBeenCalled());
  await pressButton('Mark delivered');

  await waitFor(async () =>
    expect((await readBody(shop.client.get('/orders'))).items).toMatchObject([
      { status: 'delivered', balanceDue: '0.00', quotes: [{ status: 'accepted', approvalMethod: 'in_person' }] },
    ]),
  );
  expect(getInputCounts()).toEqual({ tapCount: 7, typedFieldCount: 2 });
});
