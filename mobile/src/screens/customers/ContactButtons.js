import IconButton from '../../components/IconButton';
import { composeTextMessage, startPhoneCall } from '../../utils/contactLinks';

/** Call and text buttons for a Row. It renders nothing for a customer without a phone number. */
export default function ContactButtons({ customer: { name, phone }, message }) {
  if (!phone) {
    return null;
  }
  return (
    <>
      <IconButton variant="tinted" icon="phone-outline" label={`Call ${name}`} onPress={() => startPhoneCall(phone)} />
      <IconButton
        variant="tinted"
        icon="message-text-outline"
        label={`Text ${name}`}
        onPress={() => composeTextMessage(phone, message)}
      />
    </>
  );
}
