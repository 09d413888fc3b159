export * from './choice-fields';
export { FieldRow, FormError } from './form-layout';
export { OfflineFormBanner } from './offline-form-banner';
export { OnlineFormDialog } from './online-form-dialog';
export { MAX_REASON_LENGTH, ReasonDialog } from './reason-dialog';
export { EmailField, PasswordField, TextField } from './text-fields';
export { useEditConflict } from './use-edit-conflict';
export { useServerErrors } from './use-server-errors';
export { useUnsavedChangesGuard } from './use-unsaved-changes-guard';
