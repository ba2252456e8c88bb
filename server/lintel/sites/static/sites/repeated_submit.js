'use strict';
{
  const submittedForms = new Set();

  /** Drops a submit while the form's first one is pending, because each would add a row. */
  const preventRepeatedSubmit = event => {
    if (submittedForms.has(event.target)) {
      event.preventDefault();
    } else if (!event.defaultPrevented) {
      submittedForms.add(event.target);
    }
  };

  document.addEventListener('submit', preventRepeatedSubmit);
  // The page stays in use if the user stops the request and edits the form, or returns with Back.
  document.addEventListener('input', () => submittedForms.clear());
  window.addEventListener('pageshow', () => submittedForms.clear());
}
