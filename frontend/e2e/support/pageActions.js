/** `scope` is a page or a locator. A string `name` must be the whole label. */
export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

/** Presses the last match, which is the one in a sheet if a sheet is open. */
export const pressButton = (scope, name) =>
  getButton(scope, name).last().click();

/** Presses the first card, row or chip whose label contains `title`. */
export const pressRow = (scope, title) =>
  scope.getByRole('button', {name: title}).first().click();

export const selectTab = (scope, name) =>
  scope.getByRole('tab', {name}).click();
