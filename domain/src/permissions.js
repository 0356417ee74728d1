const EVERYONE = ['owner', 'manager', 'staff'];
const MANAGEMENT = ['owner', 'manager'];
const OWNER = ['owner'];

const ROLES_BY_PERMISSION = {
  viewShop: EVERYONE,
  workOnOrders: EVERYONE,
  viewAllOrders: MANAGEMENT,
  viewContactDetails: MANAGEMENT,
  viewReports: MANAGEMENT,
  manageCustomers: MANAGEMENT,
  manageOrders: MANAGEMENT,
  manageDocuments: MANAGEMENT,
  manageReminders: MANAGEMENT,
  manageTeam: MANAGEMENT,
  manageCompany: OWNER,
  managePlan: OWNER,
};

export function hasPermission(role, permission) {
  return ROLES_BY_PERMISSION[permission].includes(role);
}

/** A note or media item can be changed by its author, a manager or the owner. */
export function canChangeAuthoredItem({ role, userId }, authorId) {
  return userId === authorId || hasPermission(role, 'manageOrders');
}
