import Button from '../../components/Button';
import Card from '../../components/Card';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import VehicleRow from './VehicleRow';

/** Closes with `{ existingVehicle }` to use `vehicle`, or with `{}` to save the typed one. */
export default function SimilarVehicleSheet({ vehicle, hasSameVin, onClose }) {
  return (
    <Sheet
      title="Is it this vehicle?"
      onClose={onClose}
      footer={
        <>
          <Button onPress={() => onClose({ existingVehicle: vehicle })}>Use this vehicle</Button>
          <Button variant="secondary" onPress={() => onClose({})}>
            No, it’s a different one
          </Button>
        </>
      }
    >
      <Text color="secondaryText">
        A vehicle with {hasSameVin ? 'the same VIN' : 'nearly the same plate'} is on file. Use it to keep its history in
        one place.
      </Text>
      <Card isList>
        <VehicleRow vehicle={vehicle} showsCustomer />
      </Card>
    </Sheet>
  );
}
