import { DUE_SOON_DAYS, FLAGS, MANIFESTATIONS, MODELS, STATUSES } from '@taxdocs/core';
import dayjs from 'dayjs';
import { isSort } from './sorting';

const among = values => value => values.includes(value);
const isDay = value => dayjs(value).format('YYYY-MM-DD') === value;

/** The filters that an address may hold. They have the names and the values of the API's. */
const FILTERS = {
  type: among(MODELS),
  status: among(STATUSES),
  flag: among(FLAGS),
  manifestation: among(MANIFESTATIONS),
  bookmarked: among(['true']),
  deleted: among(['true']),
  due: among([String(DUE_SOON_DAYS)]),
  issuer: value => /^[A-Z0-9]{12}\d\d$/.test(value),
  month: value => isDay(`${value}-01`),
  from: isDay,
  to: isDay,
};

const CHECKS = { ...FILTERS, sort: isSort, view: among(['suppliers']) };

/** As changes to a list's address, these take every filter off. */
export const NO_FILTERS = Object.fromEntries(Object.keys(FILTERS).map(name => [name, undefined]));

/** `{ filters, sort, view }` from a route's parameters, and the names of those `notUnderstood`. */
export function readAddress(params) {
  const given = Object.keys(CHECKS).filter(name => params[name]);
  const notUnderstood = given.filter(name => !CHECKS[name](params[name]));
  const { sort, view, ...filters } = Object.fromEntries(
    given.filter(name => !notUnderstood.includes(name)).map(name => [name, params[name]]),
  );
  return { filters, sort, view, notUnderstood };
}
