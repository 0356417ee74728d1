import { View } from 'react-native';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import SelectionMark from '../../components/SelectionMark';
import { formatCount } from '../../utils/numberFormat';

/** The card in which the owner picks one of `companies` for Basic. */
export default function CompanyChoiceCard({ companies, companyId, onChange }) {
  return (
    <Card title="Company on Basic" icon="store-check-outline" isList>
      <View role="radiogroup">
        {companies.map((company) => {
          const isSelected = company.id === companyId;
          return (
            <ListRow
              key={company.id}
              role="radio"
              aria-checked={isSelected}
              title={company.name}
              subtitle={formatCount(company.memberCount, 'team member')}
              trailing={<SelectionMark isSelected={isSelected} />}
              onPress={() => !isSelected && onChange(company)}
            />
          );
        })}
      </View>
    </Card>
  );
}
