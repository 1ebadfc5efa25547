/** Removes the listener, or stops the process, whose registration returned it. */
export type Unsubscribe = () => void;
