/** The BCP 47 tag of the phone's number and date formats. */
export const DEVICE_LOCALE = new Intl.NumberFormat().resolvedOptions().locale;
