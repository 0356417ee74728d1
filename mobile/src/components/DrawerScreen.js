import { useSelector } from 'react-redux';

import { selectCompany } from '../store/sessionSelectors';
import PlanBanner from './PlanBanner';
import Screen from './Screen';

/** A Screen that the drawer opens: it has the menu button, the company's name and the plan's banner. */
export default function DrawerScreen({ children, ...props }) {
  const companyName = useSelector((state) => selectCompany(state)?.name);
  return (
    <Screen leading="menu" subtitle={companyName} {...props}>
      <PlanBanner />
      {children}
    </Screen>
  );
}
