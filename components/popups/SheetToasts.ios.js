import ToastLayer from './ToastLayer';

/** An iOS modal covers the app's toasts, so it needs its own: at the top, clear of the sheet. */
export default function SheetToasts() {
  return <ToastLayer position="top" />;
}
