import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import Card from '../../components/Card';
import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useMileageConfirmation } from '../../hooks/useMileageConfirmation';
import { selectCustomer, selectCustomerVehicles, selectVehicle } from '../../store/recordSelectors';
import { queueWrites } from '../../sync/queueWrites';
import RepeatedLinesCard from '../history/RepeatedLinesCard';
import SavedJobChips from '../lines/SavedJobChips';
import { useNewOrderWork } from '../lines/useNewOrderWork';
import IntakeCards from '../orders/IntakeCards';
import { parseIntakeValues } from '../orders/intakeForm';
import DeclinedWorkNotices from '../quotes/DeclinedWorkNotices';
import { useDuplicateCheck } from '../vehicles/useDuplicateCheck';
import VehicleFields from '../vehicles/VehicleFields';
import { parseVehicleValues } from '../vehicles/vehicleForm';
import CustomerVehiclePicker from './CustomerVehiclePicker';
import NewOrderCustomerCard from './NewOrderCustomerCard';
import { buildNewOrderWrites, EMPTY_VALUES, getNewOrderSchema, guessValuesFromQuery } from './newOrderForm';
import PickedVehicleCard from './PickedVehicleCard';
import VehicleSearchCard from './VehicleSearchCard';

/** A customer's only vehicle is preselected, and a customer without one starts at a new vehicle. */
function selectInitialChoice(state, { vehicleId, customerId }) {
  if (!customerId) {
    return { vehicleId };
  }
  const vehicles = selectCustomerVehicles(state, customerId);
  if (vehicles.length === 0) {
    return { isNewVehicle: true, customerId };
  }
  return vehicles.length === 1 ? { vehicleId: vehicles[0].id } : {};
}

/**
 * `route.params` can preselect `vehicleId` or `customerId`, prefill the search with `query`, copy the lines of
 * `repeatedOrderId`, add the vehicle's `declinedLines`, or start a booking with `isBooked`.
 */
export default function NewOrderScreen({ navigation, route: { params = {} } }) {
  const store = useStore();
  const checkDuplicate = useDuplicateCheck();
  const confirmMileage = useMileageConfirmation();
  const [lastQuery, setLastQuery] = useState(params.query ?? '');
  // `{ vehicleId }` for an existing vehicle, `{ isNewVehicle, customerId }` for a typed one, and `{}` while searching.
  const [choice, setChoice] = useState(() => selectInitialChoice(store.getState(), params));
  const [addedDeclinedLines, setAddedDeclinedLines] = useState(params.declinedLines ?? []);
  const vehicle = useSelector((state) => selectVehicle(state, choice.vehicleId));
  const hasOwnVehicles = useSelector(
    (state) => Boolean(params.customerId) && selectCustomerVehicles(state, params.customerId).length > 0,
  );
  const recordIds = { vehicleId: vehicle?.id, customerId: vehicle?.customerId ?? choice.customerId };
  const work = useNewOrderWork({ customerId: recordIds.customerId, repeatedOrderId: params.repeatedOrderId });
  const isSearching = !vehicle && !choice.isNewVehicle;
  const form = useForm({
    schema: getNewOrderSchema(recordIds),
    initialValues: { ...EMPTY_VALUES, complaint: work.complaint, isBooked: params.isBooked ?? false },
    parseValues: (values) => parseIntakeValues(parseVehicleValues(values)),
    onSubmit: handleSubmit,
  });
  const leaveScreen = useDiscardGuard(form.isDirty);
  const showOrder = (orderId) => navigation.replace('Order', { orderId });
  const pickVehicle = (vehicleId) => setChoice({ vehicleId });

  async function createOrder(data) {
    const confirmation = await confirmMileage(data.intakeMileage, vehicle);
    if (confirmation) {
      const orderId = randomUUID();
      const orderWrites = buildNewOrderWrites({ ...recordIds, orderId, data: { ...data, ...confirmation } });
      await store.dispatch(queueWrites([...orderWrites, ...work.buildWrites(orderId, addedDeclinedLines)]));
      leaveScreen(() => showOrder(orderId));
    }
  }

  async function handleSubmit(data) {
    const typedCustomer = { id: randomUUID(), name: data.name, phone: data.phone, isNew: true };
    const customer = selectCustomer(store.getState(), choice.customerId) ?? typedCustomer;
    const result = choice.isNewVehicle ? await checkDuplicate(data, customer) : {};
    if (result?.existingVehicle) {
      pickVehicle(result.existingVehicle.id);
    } else if (result) {
      await createOrder(data);
    }
  }

  function handleChangeVehicle() {
    setChoice({});
    setAddedDeclinedLines([]);
    form.setValue('intakeMileage', '');
  }

  function handleSearchInstead() {
    setLastQuery(form.values.plate || lastQuery);
    handleChangeVehicle();
  }

  function handlePickMatch(vehicleId, query) {
    setLastQuery(query);
    pickVehicle(vehicleId);
  }

  function handleNewVehicle(customerId, query = '') {
    setLastQuery(query);
    setChoice({ isNewVehicle: true, customerId: customerId ?? params.customerId });
    if (!customerId && query.trim() !== '') {
      form.setValues(guessValuesFromQuery(query));
    }
  }

  return (
    <Screen
      title="New order"
      leading="close"
      footer={
        !isSearching && <SubmitButton form={form}>{form.values.isBooked ? 'Book it' : 'Create order'}</SubmitButton>
      }
    >
      <ScrollContent>
        {isSearching && hasOwnVehicles && (
          <CustomerVehiclePicker
            customerId={params.customerId}
            onPickVehicle={pickVehicle}
            onNewVehicle={handleNewVehicle}
          />
        )}
        {isSearching && !hasOwnVehicles && (
          <VehicleSearchCard initialQuery={lastQuery} onPickVehicle={handlePickMatch} onNewVehicle={handleNewVehicle} />
        )}
        {vehicle && (
          <PickedVehicleCard
            vehicle={vehicle}
            hasAddedWork={addedDeclinedLines.length > 0}
            onChange={handleChangeVehicle}
            onOpenOrder={showOrder}
          >
            <DeclinedWorkNotices
              vehicle={vehicle}
              addedLines={addedDeclinedLines}
              otherLines={work.lines}
              onChange={setAddedDeclinedLines}
            />
          </PickedVehicleCard>
        )}
        {choice.isNewVehicle && (
          <>
            <Card
              title="New vehicle"
              icon="car-outline"
              action={{ label: 'Search instead', onPress: handleSearchInstead }}
            >
              <VehicleFields form={form} nextField={choice.customerId ? 'complaint' : 'name'} />
            </Card>
            <NewOrderCustomerCard
              form={form}
              customerId={choice.customerId}
              onChangeCustomerId={(customerId) => setChoice({ ...choice, customerId })}
            />
          </>
        )}
        {!isSearching && (
          <IntakeCards form={form} vehicle={vehicle} autoFocus={!choice.isNewVehicle && !work.complaint}>
            <SavedJobChips work={work} form={form} />
          </IntakeCards>
        )}
        <RepeatedLinesCard lines={work.repeatedLines} />
      </ScrollContent>
    </Screen>
  );
}
