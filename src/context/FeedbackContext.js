import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/** `toast(text, { onUndo })` and `await confirm({ title, message, confirmLabel })`. */
export const useFeedback = () => useContext(FeedbackContext);
