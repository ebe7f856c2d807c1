// The browser's Back and the Escape key act as Android's back button. One extra history entry
// catches Back for as long as the app has somewhere to return to.
const listeners = [];

const pressBack = () => listeners.findLast((listener) => listener());

function keepCatching() {
  if (listeners.length > 0 && !history.state?.catchesBack) {
    history.pushState({ catchesBack: true }, '');
  }
}

window.addEventListener('popstate', (event) => {
  if (event.state?.catchesBack) return;
  if (listeners.length === 0) return history.back();
  keepCatching();
  pressBack();
});

// Text fields stop key events from bubbling, so this listens on the way down.
window.addEventListener(
  'keydown',
  (event) => event.key === 'Escape' && !event.isComposing && pressBack(),
  true
);

export function onBack(listener) {
  listeners.push(listener);
  keepCatching();
  return () => listeners.splice(listeners.lastIndexOf(listener), 1);
}
