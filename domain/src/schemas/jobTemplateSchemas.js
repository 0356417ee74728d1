import * as z from 'zod';

import { INPUT_LIMITS } from '../inputLimits.js';
import { createTextSchema, queuedCreateSchema, queuedEditSchema } from './fields.js';
import { typedLineSchema } from './lineSchemas.js';

export const jobNameSchema = createTextSchema({ requiredMessage: 'Enter the job’s name.' });

export const templateLineSchema = typedLineSchema.omit({ jobName: true });

const NO_LINES_MESSAGE = 'Add at least one part or labor line.';

export const jobTemplateFields = {
  name: jobNameSchema,
  lines: z
    .array(templateLineSchema, NO_LINES_MESSAGE)
    .min(1, NO_LINES_MESSAGE)
    .max(INPUT_LIMITS.linesPerOrder, `A job can have at most ${INPUT_LIMITS.linesPerOrder} lines.`),
};

export const createJobTemplateSchema = queuedCreateSchema.extend(jobTemplateFields);

export const updateJobTemplateSchema = queuedEditSchema.extend(jobTemplateFields).partial();
