import Text from './Text';

/** An inline error, or nothing. */
export default function FaultText({ text }) {
  if (!text) return null;
  return (
    <Text role="alert" aria-live="polite" variant="note" color="danger">
      {text}
    </Text>
  );
}
