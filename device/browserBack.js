// React Navigation and the sheets hear Android's Back by themselves, and a phone has no tab to close.
const stopNothing = () => {};

export const onBrowserBack = () => stopNothing;

export const askBeforeClosing = () => stopNothing;
