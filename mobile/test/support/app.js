import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../src/App';
import { DOUBLE_TAP_MS } from '../../src/components/footerLock';
import { createSignedInPhone } from './phone';
import { skipDelays } from './timers';

export function launchApp(phone) {
  render(<App services={phone} />);
}

/** Signs the user of `shop` in on a new phone, and waits for the board. Resolves to the phone. */
export async function openBoard(shop, serviceOverrides) {
  const phone = await createSignedInPhone(shop, serviceOverrides);
  launchApp(phone);
  await findHeading('Shop board');
  return phone;
}

/** Like `openBoard`, and then opens `order` from the board. */
export async function openOrder(shop, order, serviceOverrides) {
  const phone = await openBoard(shop, serviceOverrides);
  await pressText(order.vehicle.plate);
  await findOrderScreen(order.number);
  return phone;
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/** Waits for the header of an order's screen. Omit `orderNumber` for an order that has not synced. */
export function findOrderScreen(orderNumber) {
  const title = orderNumber ? `Order #${orderNumber}` : 'New order';
  return screen.findByText(new RegExp(`^${title} · (arrived today|booked|closed|.+ in shop)`));
}

async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
    skipDelays(DOUBLE_TAP_MS);
    // Lets the handler's promises settle.
    await new Promise((resolve) => setTimeout(resolve));
  });
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressCheckbox(name) {
  await pressElement(await screen.findByRole('checkbox', { name }));
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

/** Replaces the text of each field. `textsByLabel` is an object such as `{ Plate: 'ab-123' }`. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

/** Connecting also makes the app sync at once. */
export async function setOnline(phone, isOnline) {
  await act(async () => phone.network.setOnline(isOnline));
}

export async function openDrawerItem(label) {
  await pressButton('Open menu');
  await pressButton(label);
}
