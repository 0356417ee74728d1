import { getLocalDate } from '@hoistbook/domain';
import { getLocales } from 'expo-localization';

import { selectCompany } from '../store/sessionSelectors';
import { requireSync } from '../sync/directRequests';

/** The phone's region can differ from that of its language, as for US English in Germany. */
function getRegionalLocale() {
  const [{ languageTag, regionCode }] = getLocales();
  const [languageCode] = languageTag.split('-');
  return [languageCode, regionCode].filter(Boolean).join('-');
}

/** Opens the share sheet with `GET /exports/<exportName>.csv` in the phone's number format. `period` is optional. */
export function shareExport(exportName, period) {
  return async (dispatch, getState, { api, services }) => {
    const company = selectCompany(getState());
    // The sync puts this phone's waiting changes in the file, and refreshes an expired access token.
    await dispatch(requireSync());
    const dates = period && { startDate: period.startDate, endDate: period.endDate };
    const query = new URLSearchParams({ locale: getRegionalLocale(), ...dates });
    const dateSuffix = period ? `${period.startDate}-to-${period.endDate}` : getLocalDate(Date.now(), company.timeZone);
    await services.csvFiles.downloadAndShare({
      url: `${services.apiUrl}/exports/${exportName}.csv?${query}`,
      headers: { Authorization: `Bearer ${await api.getAccessToken()}`, 'X-Company-Id': company.id },
      fileName: `${exportName}-${dateSuffix}.csv`,
    });
  };
}
