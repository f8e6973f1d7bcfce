import { create } from "zustand";

export const useToast = create(() => ({ toast: null }));

export const showToast = (text) => useToast.setState({ toast: { text } });

export const hideToast = () => useToast.setState({ toast: null });
