import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import DrawerScreen from '../../components/DrawerScreen';
import Icon from '../../components/Icon';
import LegalLinks from '../../components/LegalLinks';
import ListRow from '../../components/lists/ListRow';
import PendingBadge from '../../components/PendingBadge';
import ScrollContent from '../../components/ScrollContent';
import { useOverlay } from '../../context/OverlayContext';
import { useCompany, usePermission } from '../../hooks/useCompany';
import { selectUser } from '../../store/sessionSelectors';
import { refreshAccount } from '../../sync/account';
import NameSheet from '../account/NameSheet';
import { useSignOut } from '../auth/useSignOut';
import ShopLogo from '../company/ShopLogo';
import SavedJobsRow from '../savedJobs/SavedJobsRow';
import AddCompanyRow from './AddCompanyRow';
import CompanyRows from './CompanyRows';
import DeleteCompanyRow from './DeleteCompanyRow';
import ExportRow from './ExportRow';
import JoinCompanyRow from './JoinCompanyRow';
import LeaveCompanyRow from './LeaveCompanyRow';
import SignOutOthersRow from './SignOutOthersRow';

export default function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const user = useSelector(selectUser);
  const company = useCompany();
  const canManageDocuments = usePermission('manageDocuments');
  const canManageOrders = usePermission('manageOrders');
  const canImport = usePermission('manageCustomers');
  const canExport = usePermission('viewReports');
  const isOwner = usePermission('manageCompany');
  const handleSignOut = useSignOut();

  // Another phone can have changed the name or the memberships. Without a connection, the stored ones stay.
  useFocusEffect(
    useCallback(() => {
      dispatch(refreshAccount()).catch(() => {});
    }, [dispatch]),
  );

  return (
    <DrawerScreen title="Settings">
      <ScrollContent>
        <Card isList>
          <ListRow
            leading={<Avatar name={user.displayName} size={40} />}
            title={user.displayName}
            subtitle={user.email}
            accessibilityHint="Changes your name"
            trailing={<Icon name="pencil-outline" />}
            onPress={() => openOverlay(NameSheet, { initialName: user.displayName })}
          />
        </Card>
        <Card title="This shop" icon="storefront-outline" isList>
          <ListRow
            leading={<ShopLogo name={company.name} logoStorageKey={company.logoStorageKey} size={40} />}
            title="Business details"
            subtitle={canManageDocuments ? 'Logo, address, rates and terms' : 'Address and phone'}
            onPress={() => navigation.navigate('BusinessDetails')}
          >
            <PendingBadge record={company} />
          </ListRow>
          {canManageOrders && <SavedJobsRow />}
          {canImport && (
            <ListRow
              icon="file-import-outline"
              title="Import customers"
              subtitle="And vehicles, from a spreadsheet"
              onPress={() => navigation.navigate('Import')}
            />
          )}
          {canExport && <ExportRow />}
          <ListRow
            icon="cloud-sync-outline"
            title="Sync"
            subtitle="Changes made on this phone"
            onPress={() => navigation.navigate('Sync')}
          />
        </Card>
        <Card title="Companies" icon="domain" isList>
          <CompanyRows />
          <AddCompanyRow />
          <JoinCompanyRow />
          {isOwner ? <DeleteCompanyRow /> : <LeaveCompanyRow />}
        </Card>
        <Card isList>
          <ListRow icon="logout" title="Sign out" onPress={handleSignOut} />
          <SignOutOthersRow />
          <ListRow
            icon="trash-can-outline"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <LegalLinks />
      </ScrollContent>
    </DrawerScreen>
  );
}
