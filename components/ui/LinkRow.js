import Icon from './Icon';
import Row from './Row';

/** A row that leads somewhere. */
export default function LinkRow(props) {
  return (
    <Row {...props}>
      <Icon name="chevron-right" size={18} color="secondary" />
    </Row>
  );
}
