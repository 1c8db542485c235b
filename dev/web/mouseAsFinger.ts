// The history is drawn upside down. A finger does not notice; a mouse wheel would.
document.addEventListener(
  'wheel',
  event => {
    const history =
      event.target instanceof Element &&
      event.target.closest('[data-testid="history"]');
    if (!history || event.ctrlKey) return;
    event.preventDefault();
    history.scrollTop -= event.deltaY;
  },
  { passive: false },
);

// A finger that has swiped does not also tap; a mouse would.
const TAP_SLOP = 12;
let pressedAt = 0;
document.addEventListener(
  'pointerdown',
  event => (pressedAt = event.clientX),
  true,
);
document.addEventListener(
  'click',
  event => {
    if (event.detail > 0 && Math.abs(event.clientX - pressedAt) > TAP_SLOP)
      event.stopPropagation();
  },
  true,
);
