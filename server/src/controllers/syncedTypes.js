// The record types of `GET /sync`, by the name of their array in the response:
//   tableName                       The table whose `sync_version` pages them. Orders are paged by the range's `orderIds`.
//   listChangedRecords(db, range)   Lists the records that changed within the range of versions.
//   permission                      Optional. A role without it gets none, and no removal of `recordType`.
//   canViewRecord(context, record)  Optional. A hidden record is reported as removed, with `recordType`.
//   presentRecord(context, record)  Optional. Returns the record as the caller may read it.

import { canViewOrder } from '@hoistbook/domain';

import * as customerModel from '../models/customerModel.js';
import * as jobTemplateModel from '../models/jobTemplateModel.js';
import * as lineSuggestionModel from '../models/lineSuggestionModel.js';
import * as lostEditModel from '../models/lostEditModel.js';
import * as membershipModel from '../models/membershipModel.js';
import * as orderModel from '../models/orderModel.js';
import * as reminderModel from '../models/reminderModel.js';
import * as vehicleModel from '../models/vehicleModel.js';
import { redactCustomer, redactLostEdit, redactMember, redactVehicle } from '../utils/redaction.js';
import { presentOrder } from './orderAccess.js';

export const SYNCED_TYPES = {
  members: {
    tableName: 'memberships',
    listChangedRecords: membershipModel.listChangedMembers,
    presentRecord: ({ role }, member) => redactMember(member, role),
  },
  customers: {
    tableName: 'customers',
    listChangedRecords: customerModel.listChangedCustomers,
    presentRecord: ({ role }, customer) => redactCustomer(customer, role),
  },
  vehicles: {
    tableName: 'vehicles',
    listChangedRecords: vehicleModel.listChangedVehicles,
    presentRecord: ({ role }, vehicle) => redactVehicle(vehicle, role),
  },
  orders: {
    listChangedRecords: orderModel.listOrdersById,
    recordType: 'order',
    canViewRecord: canViewOrder,
    presentRecord: presentOrder,
  },
  lineSuggestions: {
    tableName: 'line_suggestions',
    listChangedRecords: lineSuggestionModel.listChangedSuggestions,
    permission: 'manageOrders',
  },
  jobTemplates: {
    tableName: 'job_templates',
    listChangedRecords: jobTemplateModel.listChangedJobTemplates,
    recordType: 'jobTemplate',
    permission: 'manageOrders',
  },
  reminders: {
    tableName: 'reminders',
    listChangedRecords: reminderModel.listChangedReminders,
    recordType: 'reminder',
    permission: 'manageReminders',
  },
  lostEdits: {
    tableName: 'lost_edits',
    listChangedRecords: lostEditModel.listChangedLostEdits,
    presentRecord: ({ role }, lostEdit) => redactLostEdit(lostEdit, role),
  },
};
