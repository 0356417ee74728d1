import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { restoreSession } from '../../actions/sessionActions';
import BrandScreen from '../../components/BrandScreen';
import Button from '../../components/Button';

/** Reads the stored session at launch. The app does not start without its outbox, or writes would be sent out of order. */
export default function RestoreScreen() {
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      dispatch(restoreSession()).catch(() => setHasFailed(true));
    }
  }, [dispatch, hasFailed]);

  if (!hasFailed) {
    return <BrandScreen />;
  }
  return (
    <BrandScreen
      title="Couldn’t open your shop"
      message="This phone’s storage didn’t respond. If the phone is full, free up some space."
    >
      <Button onPress={() => setHasFailed(false)}>Try again</Button>
    </BrandScreen>
  );
}
