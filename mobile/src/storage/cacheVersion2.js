// Gives cached records the fields that release 1.1.0 added, for use until the next sync replaces them.

const LINE_DEFAULTS = {
  hasOwnTaxRate: false,
  isShopSupplies: false,
  jobName: null,
  partNumber: null,
  partCondition: null,
  unitCost: null,
};

const addDefaults = (defaults) => (record) => ({ ...defaults, ...record });
const migrateLine = (line) => ({ ...LINE_DEFAULTS, hasOwnPrice: line.hasFlatPrice, ...line });

function migrateOrder(order) {
  return {
    ...order,
    bookedFor: null,
    arrivedAt: order.openedAt,
    holdReason: null,
    holdUntil: null,
    foundWorkAt: null,
    foundWorkBy: null,
    purchaseOrderNumber: null,
    exitMileage: null,
    hasRemovedSupplies: false,
    cancellationFee: null,
    previousDeliveryAt: null,
    vehicle: { ...order.vehicle, hasPlate: true },
    lines: order.lines.map(migrateLine),
    notes: order.notes.map(addDefaults({ isCustomerVisible: false })),
    media: order.media.map(addDefaults({ isCustomerVisible: false, caption: null })),
    quotes: order.quotes.map(
      addDefaults({ approvalContact: null, signaturePath: null, suppliesRate: '0', dismissedLineIds: [] }),
    ),
    payments: order.payments.map(addDefaults({ reference: null, counterpart: null })),
    credits: [],
  };
}

const MIGRATIONS_BY_TABLE = {
  company: addDefaults({ locale: null, partsMarkupRate: '0', suppliesRate: '0', suppliesCap: null, nextCreditNo: 1 }),
  customers: addDefaults({ isTaxExempt: false, paymentTermDays: null }),
  vehicles: addDefaults({ hasPlate: true }),
  orders: migrateOrder,
  lineSuggestions: migrateLine,
};

export function migrateRecordToVersion2(record, tableName) {
  return MIGRATIONS_BY_TABLE[tableName]?.(record) ?? record;
}
