import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { shareExport } from '../../actions/exportActions';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/lists/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import { COLORS } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { selectCompany, selectIsOffline } from '../../store/sessionSelectors';

const EXPORTS = [
  { name: 'customers', title: 'Customers', subtitle: 'Contact details and notes', icon: 'account-multiple-outline' },
  { name: 'vehicles', title: 'Vehicles', subtitle: 'Plates, VINs, mileage and owners', icon: 'car-outline' },
  { name: 'orders', title: 'Orders', subtitle: 'Every job, with its parts and labor', icon: 'clipboard-text-outline' },
  { name: 'receipts', title: 'Receipts', subtitle: 'What you billed, with tax', icon: 'receipt-text-outline' },
  { name: 'payments', title: 'Payments', subtitle: 'What you collected and refunded', icon: 'cash-multiple' },
];

export default function ExportScreen() {
  const dispatch = useDispatch();
  const companyName = useSelector((state) => selectCompany(state)?.name);
  const isOffline = useSelector(selectIsOffline);
  const [pressedName, setPressedName] = useState(null);
  const [handleShare, isSharing] = useAction((name) => {
    setPressedName(name);
    return dispatch(shareExport(name));
  });

  return (
    <Screen title="Export" subtitle={companyName}>
      <ScrollContent>
        {isOffline && <Notice icon="cloud-off-outline">Connect to export your records.</Notice>}
        <Card title="Share a spreadsheet" icon="file-table-outline" isList>
          {EXPORTS.map(({ name, ...rowProps }) => (
            <ListRow
              key={name}
              {...rowProps}
              onPress={() => handleShare(name)}
              trailing={
                isSharing && name === pressedName ? (
                  <ActivityIndicator color={COLORS.primary} aria-label="Preparing the file" />
                ) : (
                  <Icon name="share-variant-outline" />
                )
              }
            />
          ))}
        </Card>
        <Text variant="small" color="secondaryText">
          Each is a CSV file with all of your records, for Excel, Numbers or Google Sheets. An accountant usually needs
          Receipts and Payments.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
