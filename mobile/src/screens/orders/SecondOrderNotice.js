export { describeSecondOrder } from './useSecondOrderNotice';
