import { ROLES } from '@taxdocs/core';

export const roleOptions = t =>
  ROLES.map(role => ({ value: role, label: t(`companies.roles.${role}`) }));
