import ListCell from '../ui/ListCell';

/** The browser animates these styles by itself. The keyframes are in public/index.html. */
export default function Glide({ offset, glideMs, arrival, hidden, ...props }) {
  const motion = {
    opacity: hidden ? 0 : undefined,
    transform: offset ? `translateY(${offset}px)` : undefined,
    transition: glideMs ? `transform ${glideMs}ms` : undefined,
    ...(arrival && { animation: `arrive ${arrival.ms}ms`, '--from': `${arrival.height}px` }),
  };
  return <ListCell {...props} motion={motion} />;
}
