-- Up Migration

-- The BCP 47 tag whose number and date formats the company's documents use.
ALTER TABLE companies ADD COLUMN locale text;
