import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import { useNow } from '../../hooks/useNow';
import BoardRow from '../board/BoardRow';
import { selectOrdersInShop } from './orderFilters';
import ShopNowCard from './ShopNowCard';
import TechnicianCard from './TechnicianCard';

const LONGEST_STAY_COUNT = 3;

/** The cards about the vehicles that are in the shop now. */
export default function ShopSection() {
  const navigation = useNavigation();
  const now = useNow();
  const openOrders = useSelector(selectOrdersInShop);
  const handleSeeAll = () => navigation.navigate('OpenOrders', { title: 'All vehicles', filter: {} });

  if (openOrders.length === 0) {
    return null;
  }
  return (
    <>
      <ShopNowCard openOrders={openOrders} now={now} />
      <Card
        title="Longest in the shop"
        icon="timer-sand"
        isList
        action={{ label: 'See all', name: 'See all vehicles', onPress: handleSeeAll }}
      >
        {openOrders.slice(0, LONGEST_STAY_COUNT).map((order) => (
          <BoardRow key={order.id} order={order} now={now} />
        ))}
      </Card>
      {openOrders.some((order) => order.assignedTo) && <TechnicianCard openOrders={openOrders} now={now} />}
    </>
  );
}
