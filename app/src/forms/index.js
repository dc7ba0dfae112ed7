export * from './CredentialFields';
export * from './Failure';
export * from './FormField';
export * from './FormPills';
export * from './useAction';
export * from './useCheckedForm';
