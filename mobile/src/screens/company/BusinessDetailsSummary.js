import { compareAmounts } from '@hoistbook/domain';

import Card from '../../components/Card';
import LabeledValue from '../../components/LabeledValue';
import ListRow from '../../components/lists/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useAmountFormat, useCompany, usePermission } from '../../hooks/useCompany';
import { formatCount, formatPercent } from '../../utils/numberFormat';
import { PAPER_SIZE_LABELS } from './companyForm';
import ShopLogo from './ShopLogo';

/** The business details for a member who cannot edit them. */
export default function BusinessDetailsSummary() {
  const company = useCompany();
  const formatAmount = useAmountFormat();
  const canManageDocuments = usePermission('manageDocuments');
  const hasLaborRate = compareAmounts(company.laborRate, 0) > 0;
  const formatRate = (rate) => compareAmounts(rate, 0) > 0 && formatPercent(rate);

  function describeSupplies() {
    const capText = company.suppliesCap ? `, up to ${formatAmount(company.suppliesCap)}` : '';
    return formatRate(company.suppliesRate) && `${formatRate(company.suppliesRate)} of labor${capText}`;
  }

  return (
    <Screen title="Business details">
      <ScrollContent canRefresh>
        <Card isList>
          <ListRow
            leading={<ShopLogo name={company.name} logoStorageKey={company.logoStorageKey} size={60} />}
            title={company.name}
            subtitle="Only the owner can change these details."
          />
        </Card>
        <Card title="Shop" icon="storefront-outline">
          <LabeledValue label="Address" value={company.address ?? 'Not set'} />
          <LabeledValue label="Phone" value={company.phone} />
          <LabeledValue label="Email" value={company.email} />
          <LabeledValue label="Tax ID" value={company.taxId} />
          <LabeledValue label="Registration number" value={company.registrationNumber} />
        </Card>
        {canManageDocuments && (
          <>
            <Card title="Pricing" icon="cash-multiple">
              <LabeledValue label="Labor rate" value={hasLaborRate && `${formatAmount(company.laborRate)} an hour`} />
              <LabeledValue label={`${company.taxLabel} on parts`} value={formatPercent(company.partTaxRate)} />
              <LabeledValue label={`${company.taxLabel} on labor`} value={formatPercent(company.laborTaxRate)} />
              <LabeledValue label="Parts markup" value={formatRate(company.partsMarkupRate)} />
              <LabeledValue label="Shop supplies" value={describeSupplies()} />
            </Card>
            <Card title="Quotes and receipts" icon="file-document-outline">
              <LabeledValue label="Quotes valid for" value={formatCount(company.quoteValidityDays, 'day')} />
              <LabeledValue label="Paper" value={PAPER_SIZE_LABELS[company.paperSize]} />
              <LabeledValue label="Terms on quotes" value={company.quoteTerms} />
              <LabeledValue label="Terms on receipts" value={company.receiptTerms} />
            </Card>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
