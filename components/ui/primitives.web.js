/**
 * Bare DOM elements under React Native for Web's styles. Its own components set up measuring,
 * responders and over a hundred possible props each, which was most of the cost of drawing a card.
 */
import { StyleSheet } from 'react-native';

import { isRightToLeft } from '../../services/display';
import { styleBy } from '../../theme/paint';

const DIRECTION = { writingDirection: isRightToLeft() ? 'rtl' : 'ltr' };

// StyleSheet works a list of styles out afresh at every call, so each list's result is kept here,
// in a tree with a branch for each style.
const newBranch = () => ({ next: new WeakMap(), resolved: null });
const resolvedStyles = newBranch();

function branchFor(branch, style) {
  if (!style) return branch;
  if (Array.isArray(style)) return style.reduce(branchFor, branch);
  if (!branch.next.has(style)) branch.next.set(style, newBranch());
  return branch.next.get(style);
}

function element(Tag, baseClass, styles, testID, props) {
  const branch = branchFor(resolvedStyles, styles);
  const [className, style] = (branch.resolved ??= StyleSheet(styles, DIRECTION));
  return (
    <Tag className={`${baseClass} ${className}`} style={style} data-testid={testID} {...props} />
  );
}

// The base classes are in public/index.html. Props that only a phone knows are left out.
export const View = ({ style, testID, accessible, ...props }) =>
  element('div', 'box', style, testID, props);

export const Pressable = ({
  style,
  testID,
  onPress,
  accessibilityActions,
  onAccessibilityAction,
  ...props
}) => element('button', 'box press', style, testID, { type: 'button', onClick: onPress, ...props });

const clampOf = styleBy((lines) => ({
  display: '-webkit-box',
  overflow: 'hidden',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: lines,
}));

export function Text({ style, testID, numberOfLines, allowFontScaling, selectable, ...props }) {
  const level = props.role === 'heading' ? 1 : undefined;
  const styles = numberOfLines ? [style, clampOf(numberOfLines)] : style;
  return element('div', 'words', styles, testID, { dir: 'auto', 'aria-level': level, ...props });
}
