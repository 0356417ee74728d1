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
import { useCompany, useCompanyToday } from '../../hooks/useCompany';
import { selectIsOffline } from '../../store/sessionSelectors';
import { getPeriod, PERIOD_LABELS } from '../reports/periods';
import PeriodSelector from '../reports/PeriodSelector';

const UNIT_LABELS = { ...PERIOD_LABELS, all: 'All time' };

const PERIOD_EXPORTS = [
  { name: 'receipts', title: 'Receipts', subtitle: 'What you billed and voided', icon: 'receipt-text-outline' },
  {
    name: 'credits',
    title: 'Credit notes',
    subtitle: 'What you took off a receipt',
    icon: 'receipt-text-minus-outline',
  },
  { name: 'taxes', title: 'Tax by rate', subtitle: 'Taxed and untaxed sales', icon: 'percent-outline' },
  { name: 'payments', title: 'Payments', subtitle: 'What you collected and refunded', icon: 'cash-multiple' },
  { name: 'orders', title: 'Orders', subtitle: 'Parts, labor, costs and balances', icon: 'clipboard-text-outline' },
  { name: 'quotes', title: 'Quotes', subtitle: 'Who approved what, and when', icon: 'file-document-outline' },
];

const LIST_EXPORTS = [
  {
    name: 'customers',
    title: 'Customers',
    subtitle: 'Contact details, terms and notes',
    icon: 'account-multiple-outline',
  },
  { name: 'vehicles', title: 'Vehicles', subtitle: 'Plates, VINs, mileage and owners', icon: 'car-outline' },
];

/** `route.params.selection` is the period that Reports showed. Without it, the files cover all time. */
export default function ExportScreen({ route }) {
  const dispatch = useDispatch();
  const company = useCompany();
  const today = useCompanyToday();
  const isOffline = useSelector(selectIsOffline);
  const [selection, setSelection] = useState(route.params?.selection ?? { unit: 'all' });
  const period = selection.unit === 'all' ? undefined : getPeriod(selection, today);
  const [pressedName, setPressedName] = useState(null);
  const [handleShare, isSharing] = useAction((name, exportPeriod) => {
    setPressedName(name);
    return dispatch(shareExport(name, exportPeriod));
  });

  function renderExports(exports, exportPeriod) {
    return exports.map(({ name, ...rowProps }) => (
      <ListRow
        key={name}
        {...rowProps}
        onPress={() => handleShare(name, exportPeriod)}
        trailing={
          isSharing && name === pressedName ? (
            <ActivityIndicator color={COLORS.primary} aria-label="Preparing the file" />
          ) : (
            <Icon name="share-variant-outline" />
          )
        }
      />
    ));
  }

  return (
    <Screen title="Export" subtitle={company.name}>
      <ScrollContent>
        {isOffline && <Notice icon="cloud-off-outline">Connect to export your records.</Notice>}
        <PeriodSelector unitLabels={UNIT_LABELS} selection={selection} title={period?.title} onChange={setSelection} />
        <Card title={period ? 'Records of this period' : 'All records'} icon="file-table-outline" isList>
          {renderExports(PERIOD_EXPORTS, period)}
        </Card>
        <Card title="Full lists" icon="format-list-bulleted" isList>
          {renderExports(LIST_EXPORTS)}
        </Card>
        <Text variant="small" color="secondaryText">
          Each is a CSV file for Excel, Numbers or Google Sheets. Receipts and Credit notes together add up to Billed in
          Reports, and Payments to Collected.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
