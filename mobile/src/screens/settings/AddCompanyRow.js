import { getEffectivePlan, PLAN_LIMITS } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { fetchCompany } from '../../actions/companyActions';
import ListRow from '../../components/lists/ListRow';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useCompany, usePermission } from '../../hooks/useCompany';
import { selectOwnerMemberships } from '../../store/accountSelectors';
import UpgradeSheet from '../plan/UpgradeSheet';

function getCompanyLimit(ownedCompany) {
  return PLAN_LIMITS[getEffectivePlan(ownedCompany, Date.now())].companies;
}

export default function AddCompanyRow() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const company = useCompany();
  const ownsOpenCompany = usePermission('manageCompany');
  const ownerMemberships = useSelector(selectOwnerMemberships);
  const ownsCompany = ownerMemberships.length > 0;

  async function isAtCompanyLimit() {
    const ownedCompany = ownsOpenCompany ? company : await dispatch(fetchCompany(ownerMemberships[0].companyId));
    return ownerMemberships.length >= getCompanyLimit(ownedCompany);
  }

  const [handlePress] = useAction(async () => {
    const needsUpgrade = ownsCompany && (await isAtCompanyLimit());
    if (!needsUpgrade || (await openOverlay(UpgradeSheet, { limit: 'companies' }))) {
      navigation.navigate('CreateCompany');
    }
  });

  return (
    <ListRow
      icon="plus"
      title="Add a company"
      subtitle={ownsCompany ? `Up to ${PLAN_LIMITS.pro.companies} with Pro` : 'Start a shop of your own'}
      onPress={handlePress}
    />
  );
}
