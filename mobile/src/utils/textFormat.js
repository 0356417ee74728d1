export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first letter or digit of up to two words of `name`. */
export function getInitials(name) {
  const initials = name.split(/\s+/).map((word) => word.match(/[\p{L}\p{Nd}]/u)?.[0]);
  return initials.filter(Boolean).slice(0, 2).join('').toUpperCase();
}

/** "2019 Toyota RAV4" */
export function formatVehicleName({ year, make, model }) {
  return [year, make, model].filter(Boolean).join(' ');
}

/** An order has no number until it has synced. */
export function formatOrderTitle(order) {
  return order.number ? `Order #${order.number}` : 'New order';
}

/** A vehicle without a plate has a generated one, which is never shown. */
export function formatPlate({ plate, hasPlate = true }) {
  return hasPlate ? plate : 'No plate';
}

/** Names a vehicle in a sentence: by its plate, or else by its make and model. */
export function formatVehicleLabel({ plate, hasPlate, make, model }) {
  return hasPlate ? plate : `${make} ${model}`;
}

/** Returns the first name of `member`, unless another of `members` has the same one. */
export function formatShortName(member, members) {
  const getFirstName = ({ displayName }) => displayName.split(' ')[0];
  const isShared = members.some((other) => other !== member && getFirstName(other) === getFirstName(member));
  return isShared ? member.displayName : getFirstName(member);
}

/** The first sentence of a text message to a customer. */
export function formatGreeting(company) {
  return `Hi, this is ${company.name.replace(/\.$/, '')}.`;
}
