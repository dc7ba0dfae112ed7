import './strings';

export { useMembersQuery } from './api/members';
export { screens } from './routes';
