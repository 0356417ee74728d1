import { buildNewOrderLines } from '@hoistbook/domain';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { buildAddLineWrites } from '../../actions/lineActions';
import { usePricing } from '../../hooks/usePricing';
import { buildTemplateUseWrite } from '../../store/operations/jobTemplateOperations';
import { selectOrder } from '../../store/recordSelectors';

/** Holds the work that a new order starts with: the lines of the optional order `repeatedOrderId`, and saved jobs. */
export function useNewOrderWork({ customerId, repeatedOrderId }) {
  const pricing = usePricing(customerId);
  const [templates, setTemplates] = useState([]);
  const { complaint = '', lines: repeatedLines } = useSelector((state) => selectOrder(state, repeatedOrderId)) ?? {};

  /** Returns the writes that follow the order's create. `declinedLines` are items of `vehicle.declinedLines`. */
  function buildWrites(orderId, declinedLines) {
    const lines = buildNewOrderLines(pricing, { repeatedLines, templates, declinedLines });
    return [...buildAddLineWrites(orderId, lines), ...templates.map(buildTemplateUseWrite)];
  }

  return {
    complaint,
    lines: buildNewOrderLines(pricing, { repeatedLines, templates }),
    repeatedLines: buildNewOrderLines(pricing, { repeatedLines }),
    jobLines: buildNewOrderLines(pricing, { templates }),
    templates,
    setTemplates,
    buildWrites,
  };
}
