/** Replaces a hidden figure. Its fixed width does not reveal the figure's length. */
export const MASK = '•••••';
