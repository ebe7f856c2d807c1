// An iOS modal covers the app's toasts, so a sheet needs its own layer.
export { default } from './ToastLayer';
