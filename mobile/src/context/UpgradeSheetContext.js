import { createContext } from 'react';

/** Holds the sheet that offers a plan. It belongs to the Plan screens, which shared hooks do not import. */
export const UpgradeSheetContext = createContext(null);
