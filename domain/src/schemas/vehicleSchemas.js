import * as z from 'zod';

import { INPUT_LIMITS } from '../inputLimits.js';
import { normalizePlate } from '../plates.js';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  makeOptional,
  queuedCreateSchema,
  queuedEditSchema,
  shortTextSchema,
} from './fields.js';

const PLATE_MESSAGE = 'A plate has 2 to 10 letters, digits or dashes.';
const YEAR_MESSAGE = 'Enter a year from 1950 to next year.';

const plateSchema = z
  .string('Enter the plate.')
  .overwrite(normalizePlate)
  .min(1, 'Enter the plate.')
  .regex(/^[\p{L}\p{M}\p{Nd}-]{2,10}$/u, PLATE_MESSAGE)
  .regex(/[^-]/, PLATE_MESSAGE);

const vinSchema = z
  .string('Enter the VIN.')
  .overwrite((vin) => vin.replace(/[\s-]/g, '').toUpperCase())
  .length(17, { error: (issue) => `A VIN has 17 characters. This has ${issue.input.length}.` })
  .regex(/^[A-HJ-NPR-Z\d]*$/, 'A VIN has only letters and digits, and no I, O or Q.');

const yearSchema = createIntegerSchema({
  min: 1950,
  max: 9999,
  messages: { invalid: YEAR_MESSAGE, min: YEAR_MESSAGE, max: YEAR_MESSAGE },
}).refine((year) => year <= new Date().getFullYear() + 1, YEAR_MESSAGE);

export const mileageSchema = createIntegerSchema({ min: 0, max: INPUT_LIMITS.mileage });

export const mileageConfirmationFields = { confirmLowerMileage: z.boolean().optional() };

export const vehicleFields = {
  customerId: idSchema,
  plate: plateSchema.optional(),
  hasPlate: z.boolean().optional(),
  vin: makeOptional(vinSchema),
  make: createTextSchema({ requiredMessage: 'Enter the make.' }),
  model: createTextSchema({ requiredMessage: 'Enter the model.' }),
  year: makeOptional(yearSchema),
  color: makeOptional(shortTextSchema),
  mileage: makeOptional(mileageSchema),
};

export const createVehicleSchema = queuedCreateSchema
  .extend({ ...vehicleFields, ...mileageConfirmationFields })
  .refine(({ plate, hasPlate }) => plate !== undefined || hasPlate === false, {
    path: ['plate'],
    error: 'Enter the plate.',
  });

export const updateVehicleSchema = queuedEditSchema
  .extend({ ...vehicleFields, ...mileageConfirmationFields })
  .partial();
