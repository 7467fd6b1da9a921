const SCROLL_MARGIN = 24;
const DOCUMENT_POSITION_FOLLOWING = 4;

// A conditional field registers later than the fields below it.
const compareFieldPositions = (first, second) =>
  // eslint-disable-next-line no-bitwise
  first.viewRef.current.compareDocumentPosition(second.viewRef.current) &
  DOCUMENT_POSITION_FOLLOWING
    ? -1
    : 1;

/** Tracks a form's mounted fields, for the keyboard's next key and for scrolling to an error. */
export function createFieldRegistry() {
  const fields = new Map();
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach(listener => listener());
  const listTextFields = () =>
    [...fields.values()].filter(field => field.inputRef.current);
  const refs = { scrollView: { current: null }, content: { current: null } };

  function measureTop({ viewRef }) {
    return new Promise(resolve =>
      viewRef.current.measureLayout(
        refs.content.current,
        (_left, top) => resolve(top),
        () => resolve(0),
      ),
    );
  }

  return {
    refs,
    has: name => fields.has(name),

    /** Returns the function that unregisters the field. */
    register(name, field) {
      fields.set(name, field);
      notifyListeners();
      return () => {
        fields.delete(name);
        notifyListeners();
      };
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    isLastInput: name =>
      fields.has(name) && listTextFields().at(-1) === fields.get(name),

    async scrollToFirst(names) {
      const tops = await Promise.all(
        names
          .filter(name => fields.has(name))
          .map(name => measureTop(fields.get(name))),
      );
      if (tops.length > 0) {
        refs.scrollView.current?.scrollTo({
          y: Math.max(0, Math.min(...tops) - SCROLL_MARGIN),
        });
      }
    },

    /** Focuses the text input after `name`, or closes the keyboard after the last one. */
    focusNext(name) {
      const inputs = listTextFields()
        .sort(compareFieldPositions)
        .map(field => field.inputRef.current);
      const input = fields.get(name).inputRef.current;
      const nextInput = inputs[inputs.indexOf(input) + 1];
      if (nextInput) {
        nextInput.focus();
      } else {
        input.blur();
      }
    },
  };
}
