import { useDispatch } from 'react-redux';

import { chooseBasicCompany } from '../../actions/subscriptionActions';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import CompanyChoiceCard from './CompanyChoiceCard';

/** Lets an owner with several companies move Basic to another. `onChange` gets the updated subscription. */
export default function BasicCompanyCard({ companies, onChange }) {
  const dispatch = useDispatch();
  const askConfirmation = useConfirm();
  const basicCompany = companies.find((company) => company.isBasicCompany);

  const [handleChange] = useAction(async (company) => {
    const isConfirmed = await askConfirmation({
      title: `Move Basic to ${company.name}?`,
      message: `Basic covers one company, so ${basicCompany.name} will be read-only. You can move it back any time.`,
      confirmLabel: 'Move Basic',
    });
    if (isConfirmed) {
      onChange(await dispatch(chooseBasicCompany(company.id)));
    }
  });

  return <CompanyChoiceCard companies={companies} companyId={basicCompany.id} onChange={handleChange} />;
}
