import { buildRepeatedLine } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import Card from '../../components/Card';
import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useCompany } from '../../hooks/useCompany';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useMileageConfirmation } from '../../hooks/useMileageConfirmation';
import { selectVehicle } from '../../store/recordSelectors';
import { queueWrites } from '../../sync/queueWrites';
import RepeatedLinesCard from '../history/RepeatedLinesCard';
import { useRepeatedJob } from '../history/useRepeatedJob';
import IntakeCards from '../orders/IntakeCards';
import { parseIntakeValues } from '../orders/intakeForm';
import DeclinedWorkNotices from '../quotes/DeclinedWorkNotices';
import VehicleFields from '../vehicles/VehicleFields';
import { assertPlateIsUnique } from '../vehicles/vehicleForm';
import NewOrderCustomerCard from './NewOrderCustomerCard';
import { buildNewOrderWrites, EMPTY_VALUES, getNewOrderSchema, guessValuesFromQuery } from './newOrderForm';
import PickedVehicleCard from './PickedVehicleCard';
import VehicleSearchCard from './VehicleSearchCard';

/** `route.params` can preselect `vehicleId`, prefill the search with `query`, or copy the job of `repeatedOrderId`. */
export default function NewOrderScreen({ navigation, route: { params } }) {
  const store = useStore();
  const dispatch = useDispatch();
  const company = useCompany();
  const confirmMileage = useMileageConfirmation();
  const repeatedJob = useRepeatedJob(params?.repeatedOrderId);
  const [query, setQuery] = useState(params?.query ?? '');
  const [pickedVehicleId, setPickedVehicleId] = useState(params?.vehicleId);
  const [pickedCustomerId, setPickedCustomerId] = useState(null);
  const [isNewVehicle, setIsNewVehicle] = useState(false);
  const [addedDeclinedLines, setAddedDeclinedLines] = useState([]);
  const vehicle = useSelector((state) => selectVehicle(state, pickedVehicleId));
  const recordIds = { vehicleId: vehicle?.id, customerId: vehicle?.customerId ?? pickedCustomerId };
  const isSearching = !vehicle && !isNewVehicle;
  const form = useForm({
    schema: getNewOrderSchema(recordIds),
    initialValues: { ...EMPTY_VALUES, complaint: repeatedJob.complaint },
    parseValues: parseIntakeValues,
    onSubmit: handleSubmit,
  });
  const leaveScreen = useDiscardGuard(form.isDirty);
  const showOrder = (orderId) => navigation.replace('Order', { orderId });

  async function handleSubmit(data) {
    if (isNewVehicle) {
      assertPlateIsUnique(store.getState(), data);
    }
    const confirmation = await confirmMileage(data.intakeMileage, vehicle);
    if (!confirmation) {
      return;
    }
    const orderId = randomUUID();
    const lines = [...repeatedJob.lines, ...addedDeclinedLines.map((line) => buildRepeatedLine(company, line))];
    const writes = buildNewOrderWrites({ ...recordIds, orderId, data: { ...data, ...confirmation }, lines });
    await dispatch(queueWrites(writes));
    leaveScreen(() => showOrder(orderId));
  }

  function handleChangeVehicle() {
    setPickedVehicleId(null);
    setAddedDeclinedLines([]);
  }

  function handleNewVehicle(customerId) {
    setIsNewVehicle(true);
    setPickedCustomerId(customerId);
    if (!customerId && query.trim() !== '') {
      form.setValues(guessValuesFromQuery(query));
    }
  }

  return (
    <Screen
      title="New order"
      leading="close"
      footer={!isSearching && <SubmitButton form={form}>Create order</SubmitButton>}
    >
      <ScrollContent>
        {isSearching && (
          <VehicleSearchCard
            query={query}
            onChangeQuery={setQuery}
            onPickVehicle={setPickedVehicleId}
            onNewVehicle={handleNewVehicle}
          />
        )}
        {vehicle && (
          <>
            <PickedVehicleCard vehicle={vehicle} onChange={handleChangeVehicle} onOpenOrder={showOrder} />
            <DeclinedWorkNotices vehicle={vehicle} addedLines={addedDeclinedLines} onChange={setAddedDeclinedLines} />
          </>
        )}
        {isNewVehicle && (
          <>
            <Card
              title="New vehicle"
              icon="car-outline"
              action={{ label: 'Search instead', onPress: () => setIsNewVehicle(false) }}
            >
              <VehicleFields form={form} nextField={pickedCustomerId ? 'complaint' : 'name'} />
            </Card>
            <NewOrderCustomerCard form={form} customerId={pickedCustomerId} onChangeCustomerId={setPickedCustomerId} />
          </>
        )}
        {!isSearching && (
          <IntakeCards form={form} vehicle={vehicle} autoFocus={!isNewVehicle && !repeatedJob.complaint} />
        )}
        <RepeatedLinesCard lines={repeatedJob.lines} />
      </ScrollContent>
    </Screen>
  );
}
