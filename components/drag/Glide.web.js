import ListCell from '../ui/ListCell';

/** The browser animates these styles by itself. */
export default function Glide({ offset, glideMs, hidden, ...props }) {
  const motion = {
    opacity: hidden ? 0 : undefined,
    transform: offset ? `translateY(${offset}px)` : undefined,
    transition: glideMs ? `transform ${glideMs}ms` : undefined,
  };
  return <ListCell {...props} motion={motion} />;
}
