import * as account from './account';
import * as capture from './capture';
import * as companies from './companies';
import * as detail from './detail';
import * as dock from './dock';
import * as documents from './documents';
import * as events from './events';
import * as incoming from './incoming';
import * as outbox from './outbox';
import * as sandbox from './sandbox';
import * as sharing from './sharing';

// Order matters: a user with no company lands on the first screen that needs none, the picker.
const features = [
  companies,
  documents,
  detail,
  dock,
  incoming,
  capture,
  sharing,
  events,
  outbox,
  account,
  sandbox,
];

export const screens = features.flatMap(feature => feature.screens);

export const reducers = Object.assign({}, ...features.map(feature => feature.reducers));
