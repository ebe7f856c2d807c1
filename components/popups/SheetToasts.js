/** Here the app's toasts already lie above a sheet. */
export default function SheetToasts() {
  return null;
}
