import { useSelector } from 'react-redux';

import { selectCompany } from '../store/sessionSelectors';
import Screen from './Screen';

/** A Screen that the drawer opens: it has the menu button and the company's name. */
export default function DrawerScreen(props) {
  const companyName = useSelector((state) => selectCompany(state)?.name);
  return <Screen leading="menu" subtitle={companyName} {...props} />;
}
