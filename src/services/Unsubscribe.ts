/** Removes the handler or timer that returned it. */
export type Unsubscribe = () => void;
