import { View } from 'react-native';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import SelectionMark from '../../components/SelectionMark';
import { ROLE_LABELS } from '../../constants/labels';

const ROLE_OPTIONS = [
  {
    role: 'staff',
    icon: 'account-wrench-outline',
    description: 'Works on their own orders: status, notes and photos.',
  },
  {
    role: 'manager',
    icon: 'account-tie-outline',
    description: 'Does everything except the plan and business details.',
  },
];

export default function RoleField({ value, onChange }) {
  return (
    <Card isList>
      <View role="radiogroup" aria-label="Role">
        {ROLE_OPTIONS.map(({ role, icon, description }) => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === value}
            icon={icon}
            title={ROLE_LABELS[role]}
            subtitle={description}
            trailing={<SelectionMark isSelected={role === value} />}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Card>
  );
}
