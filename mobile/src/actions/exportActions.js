import { getLocalDate } from '@hoistbook/domain';

import { selectCompany } from '../store/sessionSelectors';
import { synchronizeRecords } from '../sync/synchronizeRecords';

/** Opens the share sheet with `GET /exports/<exportName>.csv`. */
export function shareExport(exportName) {
  return async (dispatch, getState, { api, services }) => {
    const company = selectCompany(getState());
    // The sync puts this phone's waiting changes in the file, and refreshes an expired access token.
    const { error } = await dispatch(synchronizeRecords());
    if (error) {
      throw error;
    }
    await services.csvFiles.downloadAndShare({
      url: `${services.apiUrl}/exports/${exportName}.csv`,
      headers: { Authorization: `Bearer ${await api.getAccessToken()}`, 'X-Company-Id': company.id },
      fileName: `${exportName}-${getLocalDate(Date.now(), company.timeZone)}.csv`,
    });
  };
}
