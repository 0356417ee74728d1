// A visit describes one order of the vehicle with `plate`. Days are relative to today.

import { DEMO_VEHICLES } from './demoCustomers.js';
import { DEMO_PHOTOS } from './demoImages.js';
import { buildPart, DEMO_JOBS } from './demoJobs.js';

const HISTORY_ORDER_COUNT = 140;
export const HISTORY_DAY_COUNT = 365;
const PAYMENT_METHOD_CYCLE = ['card', 'card', 'cash', 'card', 'transfer', 'card', 'cash'];

const SIGNATURE_PATH = [
  'M22 30 L45 24 L70 21 L88 22',
  'M56 23 L52 50 L46 76',
  'M72 58 L65 63 L65 72 L73 71 L76 61 L72 58 L85 59 L84 72 L93 58 L96 71 L105 58 L108 71 L116 68',
  'M160 24 L147 29 L138 46 L137 64 L145 75 L158 69 L167 52 L168 34 L160 24 L153 30',
  'M184 26 L177 73 L194 52 L183 63 L195 72 L208 56 L201 67 L207 71 L213 57 L215 70 L228 52 L234 28 L228 32 L222 88',
  'M220 60 L242 55 L236 63 L241 69 L248 62 L242 55 L256 56 L255 68 L263 54 L282 51',
].join(' ');

const FEATURED_VISITS = [
  {
    plate: 'TRK-6104',
    job: DEMO_JOBS.brakes,
    status: 'delivered',
    openedDay: -44,
    purchaseOrderNumber: 'LS-2291',
    amountPaid: '0.00',
  },
  {
    plate: 'TRK-5582',
    job: DEMO_JOBS.oilChange,
    status: 'delivered',
    openedDay: -12,
    purchaseOrderNumber: 'LS-2340',
    amountPaid: '0.00',
  },
  {
    plate: 'KDS-2291',
    job: DEMO_JOBS.battery,
    status: 'delivered',
    openedDay: -3,
    refund: { amount: '22.00', reason: 'Old battery returned' },
  },
  { plate: '7PQA093', job: DEMO_JOBS.battery, status: 'ready', openedDay: -5, noChargeReason: 'Warranty' },
  {
    plate: 'GHT-3320',
    job: DEMO_JOBS.timingBelt,
    status: 'awaiting_approval',
    openedDay: -4,
    promisedDay: -1,
    photos: [DEMO_PHOTOS.crackedBelt],
  },
  { plate: '3CFD118', job: DEMO_JOBS.battery, status: 'ready', openedDay: -2 },
  {
    plate: '6BNA442',
    job: DEMO_JOBS.airConditioning,
    status: 'in_progress',
    openedDay: -2,
    promisedDay: 1,
    signaturePath: SIGNATURE_PATH,
    revisionLine: buildPart('Receiver drier', '1', '58.00', { partNumber: 'RD-2086' }),
  },
  {
    plate: '9VBH562',
    job: DEMO_JOBS.brakeFluid,
    status: 'awaiting_approval',
    openedDay: -1,
    assignee: 'manager',
    isQuoteRejected: true,
  },
  { plate: 'MNP-7745', job: DEMO_JOBS.service, status: 'ready', openedDay: -1, discountRate: '0.1' },
  {
    plate: '5RTE630',
    job: DEMO_JOBS.wheelBearing,
    status: 'in_progress',
    openedDay: -1,
    promisedDay: 4,
    depositAmount: '150.00',
    hold: { reason: 'Waiting for parts', untilDay: 3 },
  },
  {
    plate: 'JWL-0917',
    job: DEMO_JOBS.suspension,
    status: 'in_progress',
    openedDay: -1,
    promisedDay: 0,
    assignee: 'owner',
  },
  {
    plate: '8XPD917',
    job: DEMO_JOBS.oilChange,
    status: 'in_progress',
    openedDay: 0,
    promisedDay: 0,
    foundWork: { note: DEMO_JOBS.brakes.note, photos: [DEMO_PHOTOS.scoredRotor, DEMO_PHOTOS.wornPads] },
  },
  { plate: 'TRK-5581', job: DEMO_JOBS.misfire, status: 'diagnosing', openedDay: 0, promisedDay: 2 },
  { plate: '7KLM204', job: DEMO_JOBS.brakes, status: 'received', openedDay: 0, promisedDay: 1, assignee: null },
  { plate: '2DLW871', job: DEMO_JOBS.inspection, status: 'received', openedDay: 0, bookedDay: 1, assignee: null },
  { plate: null, job: DEMO_JOBS.airConditioning, status: 'received', openedDay: 0, bookedDay: 3, assignee: null },
];

/** The prime multipliers and moduli vary the vehicles, jobs and outcomes without a random generator. */
function buildHistoryVisits() {
  const jobs = Object.values(DEMO_JOBS);
  const plates = DEMO_VEHICLES.map(([, plate]) => plate).filter(Boolean);
  const unfeaturedPlates = plates.filter((plate) => !FEATURED_VISITS.some((visit) => visit.plate === plate));
  return Array.from({ length: HISTORY_ORDER_COUNT }, (_, index) => {
    const remainingCount = HISTORY_ORDER_COUNT - index;
    const openedDay = -3 - Math.round(HISTORY_DAY_COUNT * (remainingCount / HISTORY_ORDER_COUNT) ** 1.3);
    const eligiblePlates = openedDay > -60 ? unfeaturedPlates : plates;
    const isQuoteRejected = index % 11 === 5;
    return {
      plate: eligiblePlates[(index * 7) % eligiblePlates.length],
      job: jobs[((index * 5) % 13) % jobs.length],
      status: isQuoteRejected ? 'cancelled' : 'delivered',
      isQuoteRejected,
      openedDay,
      endedDay: openedDay + (index % 3),
      assignee: index % 4 === 0 ? 'owner' : 'technician',
      paymentMethod: PAYMENT_METHOD_CYCLE[index % PAYMENT_METHOD_CYCLE.length],
      amountPaid: remainingCount === 4 || remainingCount === 12 ? '50.00' : undefined,
    };
  });
}

/** Oldest first, so that document numbers and mileages rise with the dates. */
export const DEMO_VISITS = [...buildHistoryVisits(), ...FEATURED_VISITS]
  .map((visit) => ({ assignee: 'technician', paymentMethod: 'card', endedDay: visit.openedDay, ...visit }))
  .sort((left, right) => left.openedDay - right.openedDay);
