/** Phones ask with their own alert. */
export default function ConfirmDialog() {
  return null;
}
