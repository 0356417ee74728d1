import SelectField from '../../components/forms/SelectField';
import { useOverlay } from '../../context/OverlayContext';
import { joinDetails } from '../../utils/textFormat';
import OptionPickerSheet from './OptionPickerSheet';
import timeZoneRegions from './timeZones.json';

/** Returns "New York" for "America/New_York". */
function getCityName(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** timeZones.json maps each zone of the tz database's zone.tab to its country and zone names in Unicode CLDR. */
function listTimeZoneOptions() {
  return Object.entries(timeZoneRegions).map(([id, region]) => ({ id, title: getCityName(id), subtitle: region }));
}

export default function TimeZoneField({ form }) {
  const openOverlay = useOverlay();
  const { timeZone } = form.values;

  async function handlePress() {
    const pickedTimeZone = await openOverlay(OptionPickerSheet, {
      title: 'Time zone',
      placeholder: 'City, country or zone',
      options: listTimeZoneOptions(),
      selectedId: timeZone,
    });
    if (pickedTimeZone) {
      form.setValue('timeZone', pickedTimeZone);
    }
  }

  return (
    <SelectField
      label="Time zone"
      text={joinDetails(getCityName(timeZone), timeZoneRegions[timeZone])}
      error={form.getError('timeZone')}
      onPress={handlePress}
    />
  );
}
