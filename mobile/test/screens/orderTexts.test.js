import {
  addLine,
  answerQuote,
  createOrder,
  createOrderInStatus,
  createShop,
  sendQuote,
} from '../../../dev/testing/factories';
import { createRevisedTireOrder } from '../../../dev/testing/quoteFactories';
import { buildCustomerMessage } from '../../src/screens/orders/customerMessage';
import { listWaitingWork } from '../../src/screens/orders/waitingWork';

describe('listWaitingWork', () => {
  /** Resolves to an order whose job "Brakes" was approved before `newLine` was added. */
  async function addUnapprovedLine(newLine) {
    const { client } = await createShop();
    const order = await addLine(client, await createOrder(client), { jobName: 'Brakes' });
    await answerQuote(client, await sendQuote(client, order));
    return addLine(client, order, newLine);
  }

  test('names a job that waits as a whole', async () => {
    const order = await addUnapprovedLine({ jobName: 'Water pump', description: 'Coolant' });

    expect(listWaitingWork(order)).toMatchObject([{ names: ['Water pump'] }]);
  });

  test('names only the new line of a partly approved job', async () => {
    const order = await addUnapprovedLine({ jobName: 'Brakes', description: 'Caliper' });

    expect(listWaitingWork(order)).toMatchObject([{ names: ['Caliper (Brakes)'] }]);
  });
});

describe('buildCustomerMessage', () => {
  async function buildMessage(createTestOrder) {
    const { client, company } = await createShop();
    const order = await createTestOrder(client);
    return buildCustomerMessage({ order, vehicle: order.vehicle, company });
  }

  test('asks for a date when a booking has none', async () => {
    const message = await buildMessage((client) => createOrder(client, { arrivedAt: null }));

    expect(message).toBe('Hi, this is Test Motors. When would you like to bring in your Toyota RAV4?');
  });

  test('asks for the answer to a revised quote', async () => {
    const message = await buildMessage(createRevisedTireOrder);

    expect(message).toContain('The revised quote for your Toyota RAV4 comes to $520.00. May we go ahead?');
  });

  test('does not offer the price of an expired quote', async () => {
    const message = await buildMessage(async (client) => {
      const order = await createOrderInStatus(client, 'awaiting_approval');
      return { ...order, quotes: [{ ...order.quotes[0], validUntil: '2020-01-01' }] };
    });

    expect(message).toBe('Hi, this is Test Motors. How would you like us to go on with your Toyota RAV4?');
  });

  test('thanks the customer for an approval', async () => {
    const message = await buildMessage(async (client) =>
      answerQuote(client, await createOrderInStatus(client, 'awaiting_approval')),
    );

    expect(message).toContain('Thank you for your approval.');
  });
});
