import dayjs from 'dayjs';

/** A moment in the device's zone, in the Brazilian order whatever the language. */
export const formatMoment = iso => dayjs(iso).format('DD/MM/YYYY HH:mm');

export const formatClock = iso => dayjs(iso).format('HH:mm');
