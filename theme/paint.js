import { StyleSheet } from 'react-native';

/**
 * Turns a function from a value to a style into one that returns the same registered style for the
 * same value. Cards draw markedly faster with those than with inline objects.
 */
export function styleBy(makeStyle) {
  const styles = new Map();
  return (value) => {
    if (!styles.has(value)) styles.set(value, StyleSheet.create({ style: makeStyle(value) }).style);
    return styles.get(value);
  };
}

export const inkOf = styleBy((color) => ({ color }));
export const fillOf = styleBy((backgroundColor) => ({ backgroundColor }));
export const edgeOf = styleBy((borderColor) => ({ borderColor }));
