import { findVisibleOrder, presentVisibleOrder } from '../controllers/orderAccess.js';
import { defineCompanyWrite } from './defineRoute.js';

/** A company write whose response is a whole order. Its controller returns the stored order, or that order's id. */
export function defineOrderWrite(definition) {
  return defineCompanyWrite({ ...definition, findRecord: findVisibleOrder, presentRecord: presentVisibleOrder });
}
