const SCROLL_MARGIN = 24;

/** Tracks a form's mounted fields, for the keyboard's next key and for scrolling to an error. */
export function createFieldRegistry() {
  const fields = new Map();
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
      return () => fields.delete(name);
    },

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
      const inputs = [...fields.values()]
        .map(field => field.inputRef.current)
        .filter(Boolean);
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
