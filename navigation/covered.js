// A phone keeps a covered screen as it was, at no cost. See the web twin.
export const STACK_OPTIONS = {};

export const screenLayout = undefined;
