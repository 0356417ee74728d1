export const buildPart = (description, qty, unitPrice, fields) => ({
  kind: 'part',
  description,
  qty,
  unitPrice,
  unitCost: (unitPrice / 1.5).toFixed(2),
  ...fields,
});
const buildLabor = (description, qty) => ({ kind: 'labor', description, qty, unitPrice: '110.00' });

// A job's `declinedLine` is quoted and turned down.
export const DEMO_JOBS = {
  oilChange: {
    name: 'Oil change',
    complaint: 'Oil change and tire rotation',
    lines: [
      buildPart('Synthetic oil 5W-30, quart', '5', '8.50'),
      buildPart('Oil filter', '1', '11.00', { partNumber: 'OF-3614' }),
      buildLabor('Change oil and rotate tires', '0.6'),
    ],
  },
  brakes: {
    name: 'Front brakes',
    complaint: 'Grinding noise when braking',
    note: 'Front pads are down to the backing plates and both rotors are scored. Rears are at 6 mm.',
    lines: [
      buildPart('Front brake pads', '1', '68.00', { partNumber: 'PD-1210', partCondition: 'new' }),
      buildPart('Front rotors', '2', '54.50', { partNumber: 'RT-4471', partCondition: 'new' }),
      buildLabor('Replace pads and rotors', '1.5'),
    ],
  },
  brakeFluid: {
    name: 'Brake fluid flush',
    complaint: 'Brake pedal feels soft',
    lines: [buildPart('Brake fluid DOT 4', '1', '14.00'), buildLabor('Brake fluid flush', '0.8')],
  },
  battery: {
    name: 'Battery',
    complaint: 'Battery keeps dying',
    note: 'Battery fails the load test. Charging system is fine at 14.2 V.',
    lines: [
      buildPart('Battery, group 35', '1', '174.00', { partNumber: 'BT-35' }),
      buildLabor('Test and replace battery', '0.5'),
    ],
  },
  airConditioning: {
    name: 'A/C condenser',
    complaint: 'A/C blows warm',
    note: 'Dye shows a leak at the condenser.',
    lines: [
      buildPart('A/C condenser', '1', '189.00', { partNumber: 'CN-3790' }),
      buildPart('Refrigerant, pound', '1.5', '32.00'),
      buildLabor('Replace condenser and recharge', '2.2'),
    ],
  },
  timingBelt: {
    name: 'Timing belt',
    complaint: 'Ticking from the engine, timing belt is due',
    note: 'Belt is cracked and the water pump is weeping.',
    lines: [
      buildPart('Timing belt kit', '1', '265.00', { partNumber: 'TK-304' }),
      buildPart('Water pump', '1', '118.00', { partNumber: 'WP-9225', partCondition: 'rebuilt' }),
      buildPart('Coolant, gallon', '2', '21.00'),
      buildLabor('Replace timing belt and water pump', '4.5'),
    ],
  },
  misfire: {
    name: 'Coil and plugs',
    complaint: 'Check engine light, rough idle',
    note: 'Code P0302. The misfire follows the coil when swapped.',
    lines: [
      buildLabor('Engine diagnosis', '1'),
      buildPart('Ignition coil', '1', '72.00', { partNumber: 'IC-511' }),
      buildPart('Spark plugs', '4', '13.50'),
      buildLabor('Replace coil and plugs', '0.9'),
    ],
  },
  suspension: {
    name: 'Sway bar links',
    complaint: 'Clunk over bumps, front left',
    lines: [
      buildPart('Sway bar links', '2', '38.00', { partNumber: 'SL-7502' }),
      buildLabor('Replace sway bar links', '1'),
      buildLabor('Wheel alignment', '1'),
    ],
    declinedLine: buildPart('Front struts, fitted', '2', '185.00', { jobName: 'Front struts' }),
  },
  service: {
    name: 'Scheduled service',
    complaint: 'Scheduled service',
    lines: [
      buildPart('Engine air filter', '1', '24.00'),
      buildPart('Cabin air filter', '1', '28.00'),
      buildPart('Wiper blades', '2', '17.00'),
      buildLabor('Multi-point inspection', '1'),
    ],
  },
  wheelBearing: {
    name: 'Wheel bearing',
    complaint: 'Humming noise above 40 mph',
    lines: [
      buildPart('Wheel bearing hub', '1', '146.00', { partNumber: 'HB-5132' }),
      buildLabor('Replace wheel bearing', '1.6'),
    ],
  },
  inspection: {
    name: 'State inspection',
    complaint: 'State inspection is due',
    lines: [
      { ...buildLabor('Safety and emissions inspection', '1'), unitPrice: '60.00', hasFlatPrice: true },
      { kind: 'part', description: 'Inspection sticker', qty: '1', unitPrice: '7.00', taxRate: '0' },
    ],
  },
};
