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
